import { rejectionSchema } from '@chalkline/domain/reviews';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { TextField } from '../../components/form/TextField';
import { useAction } from '../../hooks/useAction';
import { useReviewWrites } from '../../hooks/useReviewWrites';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showSuccess } from '../../utils/feedback';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Approves the records `ids` of `collection`, or rejects them with a comment. */
export function ReviewActions({ collection, ids, isApprovable = true }) {
    const { t } = useTranslation();
    const { saveReview } = useReviewWrites();
    const [isRejecting, setIsRejecting] = useState(false);
    const { control, handleSubmit } = useSchemaForm(rejectionSchema, { reviewComment: '' });
    const review = useAction(async (decision) => {
        // The next card moves into this one's place, where a double tap would decide it too.
        await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_TIMEOUT_MS));
        await saveReview(collection, ids, decision);
        setIsRejecting(false);
        showSuccess(t(`approvals.status.${decision.status}`));
    });

    return (
        <>
            <ButtonRow>
                <Button variant="danger" label={t('approvals.reject')} onPress={() => setIsRejecting(true)} />
                <Button
                    label={t('approvals.approve')}
                    disabled={!isApprovable}
                    isBusy={review.isPending && !isRejecting}
                    onPress={() => review.run({ status: 'approved' })}
                />
            </ButtonRow>
            {isRejecting && (
                <ConfirmSheet
                    destructive
                    title={t('approvals.rejection.title')}
                    confirmLabel={t('approvals.reject')}
                    isBusy={review.isPending}
                    onConfirm={handleSubmit((values) => review.run({ ...values, status: 'rejected' }))}
                    onClose={() => setIsRejecting(false)}
                >
                    <TextField
                        multiline
                        control={control}
                        name="reviewComment"
                        label={t('approvals.rejection.comment')}
                        messages={{ required: t('approvals.rejection.commentRequired') }}
                    />
                </ConfirmSheet>
            )}
        </>
    );
}
