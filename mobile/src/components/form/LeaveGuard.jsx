import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Sheet } from '../Sheet';

/** Asks whether to keep the draft of a `useDraftForm` when the user leaves it unsaved. */
export function LeaveGuard({ form }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [blockedAction, setBlockedAction] = useState(null);

    usePreventRemove(true, ({ data }) =>
        form.hasDraft() ? setBlockedAction(data.action) : navigation.dispatch(data.action),
    );

    const leave = useAction(async (settleDraft) => {
        await settleDraft();
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
    });

    return (
        blockedAction && (
            <Sheet title={t('common.draft.title')} onClose={() => setBlockedAction(null)}>
                <AppText secondary>{t('common.draft.message')}</AppText>
                <ButtonRow>
                    <Button variant="danger" label={t('common.discard')} onPress={() => leave.run(form.removeDraft)} />
                    <Button label={t('common.draft.keep')} onPress={() => leave.run(form.keepDraft)} />
                </ButtonRow>
            </Sheet>
        )
    );
}
