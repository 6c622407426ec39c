import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { FormField } from '../../components/form/FormField';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { MenuSheet } from '../../components/MenuSheet';
import { Touchable } from '../../components/Touchable';
import { inputFrame, radii, spacing, tones } from '../../constants/theme';
import { useMediaUri } from '../../hooks/useMedia';
import { SignatureModal } from './SignatureModal';

const BOX_HEIGHT = 96;

function EmptyBox({ label, hasError, onPress }) {
    const { t } = useTranslation();
    const tone = hasError ? tones.red : tones.blue;
    return (
        <Touchable
            aria-label={`${label}: ${t('forms.signature.sign')}`}
            onPress={onPress}
            style={[styles.emptyBox, { borderColor: tone.text, backgroundColor: tone.fill }]}
        >
            <Icon name="pen-tool" size={22} color={tone.text} />
            <AppText variant="rowTitle" color={tone.text} centered>
                {t('forms.signature.sign')}
            </AppText>
        </Touchable>
    );
}

function SignedBox({ label, signature, onPress }) {
    const { t } = useTranslation();
    const { data: uri } = useMediaUri({ storageKey: signature.storageKey, variant: 'original' });
    return (
        <Touchable aria-label={`${label}: ${t('forms.signature.signed')}`} onPress={onPress} style={styles.signedBox}>
            <Image source={uri && { uri }} contentFit="contain" cachePolicy="memory" style={styles.image} />
            <IconTile icon="edit-2" size={36} round />
        </Touchable>
    );
}

function SignatureInput({ label, title, subtitle, value, onChange, hasError }) {
    const { t } = useTranslation();
    const [isSigning, setIsSigning] = useState(false);
    const [isMenuOpen, setIsMenuOpen] = useState(false);

    function startSigning() {
        Keyboard.dismiss();
        setIsSigning(true);
    }

    const menuOptions = [
        { icon: 'pen-tool', title: t('forms.signature.signAgain'), onPress: startSigning },
        { icon: 'trash-2', tone: 'red', title: t('forms.signature.remove'), onPress: () => onChange(null) },
    ];
    return (
        <>
            {value ? (
                <SignedBox label={label} signature={value} onPress={() => setIsMenuOpen(true)} />
            ) : (
                <EmptyBox label={label} hasError={hasError} onPress={startSigning} />
            )}
            {isMenuOpen && <MenuSheet title={title} options={menuOptions} onClose={() => setIsMenuOpen(false)} />}
            {isSigning && (
                <SignatureModal
                    title={title}
                    subtitle={subtitle}
                    onSave={onChange}
                    onClose={() => setIsSigning(false)}
                />
            )}
        </>
    );
}

/** Holds the `{ storageKey }` of a PNG, or null. `title` and `subtitle` head the screen where the user signs. */
export function SignatureField({ label, title, subtitle, ...fieldProps }) {
    return (
        <FormField label={label} {...fieldProps}>
            {(field) => <SignatureInput label={label} title={title} subtitle={subtitle} {...field} />}
        </FormField>
    );
}

const styles = StyleSheet.create({
    emptyBox: {
        minHeight: BOX_HEIGHT,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        borderRadius: radii.input,
        borderWidth: 1,
        borderStyle: 'dashed',
    },
    signedBox: { ...inputFrame, height: BOX_HEIGHT, paddingVertical: spacing.md },
    image: { flex: 1, alignSelf: 'stretch' },
});
