import { useSetting } from './useSetting';

/** Remembers, until sign-out, that the user has hidden the hint `name`. `isVisible` is false while that loads. */
export function useDismissal(name) {
    const [isDismissed, saveIsDismissed] = useSetting(`dismissed/${name}`, false);
    return { isVisible: isDismissed === false, dismissHint: () => saveIsDismissed(true) };
}
