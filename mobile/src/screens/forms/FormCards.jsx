import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../constants/theme';
import { AnswerField } from './AnswerField';

/** A template's fields, then the photos and the signature that every form can carry. Children precede the fields. */
export function FormCards({ fields, children, ...answerProps }) {
    const { t } = useTranslation();
    const hasField = (type) => fields.some((field) => field.type === type);
    const photosLabel = hasField('photo') ? t('forms.extras.morePhotos') : t('forms.extras.photos');
    const signatureLabel = hasField('signature') ? t('forms.extras.anotherSignature') : t('forms.extras.signature');
    return (
        <>
            <Card style={styles.card}>
                {children}
                {fields.map((field) => (
                    <AnswerField key={field.key} field={field} {...answerProps} />
                ))}
            </Card>
            <SectionHeader title={t('forms.extras.title')} />
            <Card style={styles.card}>
                <AnswerField name="photos" field={{ type: 'photo', label: photosLabel }} {...answerProps} />
                <AnswerField name="signature" field={{ type: 'signature', label: signatureLabel }} {...answerProps} />
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.lg },
});
