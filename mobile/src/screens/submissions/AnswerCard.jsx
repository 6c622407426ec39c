import { isFilled } from '@chalkline/domain/submissions';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconText } from '../../components/IconText';
import { Photo } from '../../components/photos/Photo';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { SectionHeader } from '../../components/SectionHeader';
import { colors, radii, spacing, tones } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

const INLINE_TYPES = ['number', 'checkbox', 'select', 'date'];
const SIGNATURE_FRAME = { width: 240, height: 96 };

function SignatureImage({ storageKey, label }) {
    const [aspectRatio, setAspectRatio] = useState(SIGNATURE_FRAME.width / SIGNATURE_FRAME.height);
    return (
        <View accessible role="img" aria-label={label} style={styles.signatureBox}>
            <Photo
                photo={{ storageKey }}
                variant="preview"
                placeholderIcon="pen-tool"
                onLoad={({ source }) => setAspectRatio(source.width / source.height)}
                style={[styles.signature, fitContainer(aspectRatio, SIGNATURE_FRAME)]}
            />
        </View>
    );
}

function formatValue({ type, value }, { formatDate, formatNumber }) {
    if (type === 'number') {
        return formatNumber(value, { maximumFractionDigits: 10 });
    }
    return type === 'date' ? formatDate(value, 'dayMonthYear') : value;
}

function AnswerValue({ answer }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const { type, label, value } = answer;

    if (type === 'checkbox') {
        return (
            <IconText
                variant="body"
                icon={value ? 'check-square' : 'square'}
                color={colors.text}
                iconColor={value ? tones.green.text : colors.secondaryText}
            >
                {value ? t('submissions.yes') : t('submissions.no')}
            </IconText>
        );
    }
    if (!isFilled(value)) {
        const text = answer.isErased ? t('submissions.signatureErased') : t('submissions.noAnswer');
        return <AppText secondary>{text}</AppText>;
    }
    if (type === 'photo') {
        return <PhotoGrid photos={value.map((storageKey) => ({ storageKey }))} />;
    }
    if (type === 'signature') {
        return <SignatureImage storageKey={value} label={`${label}: ${t('submissions.signed')}`} />;
    }
    return (
        <AppText selectable variant={type === 'text' ? 'body' : 'label'}>
            {formatValue(answer, formatters)}
        </AppText>
    );
}

function AnswerRow({ answer }) {
    const isInline = INLINE_TYPES.includes(answer.type);
    return (
        <View style={[styles.answer, isInline && styles.inline]}>
            <AppText variant="control" secondary style={isInline && styles.inlineLabel}>
                {answer.label}
            </AppText>
            <AnswerValue answer={answer} />
        </View>
    );
}

/** Each of `answers` is a field with its `value`. */
export function AnswerCard({ title, answers }) {
    return (
        <Card>
            <SectionHeader title={title} />
            {answers.map((answer, index) => (
                <Fragment key={answer.key}>
                    {index > 0 && <Divider />}
                    <AnswerRow answer={answer} />
                </Fragment>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    answer: { rowGap: spacing.xs, columnGap: spacing.md },
    inline: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
    // A value that needs more than half of the row wraps below its label.
    inlineLabel: { flexGrow: 1, flexBasis: '50%' },
    signatureBox: {
        alignItems: 'center',
        padding: spacing.sm,
        borderRadius: radii.input,
        borderWidth: 1,
        borderColor: colors.divider,
    },
    signature: { borderRadius: 0, backgroundColor: colors.card },
});
