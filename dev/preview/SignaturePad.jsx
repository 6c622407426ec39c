export function SignaturePad() {
    return null;
}
