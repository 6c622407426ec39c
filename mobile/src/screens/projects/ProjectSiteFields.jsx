import { parseCoordinatePair } from '@chalkline/domain/coordinates';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { CheckboxField } from '../../components/form/CheckboxField';
import { FormField } from '../../components/form/FormField';
import { TextField } from '../../components/form/TextField';
import { TextBox } from '../../components/TextBox';
import { spacing } from '../../constants/theme';
import { MyPositionButton } from './MyPositionButton';
import { parseSite } from './projectFormValues';
import { SiteMapFrame } from './SiteMapFrame';

// About 10 cm.
const COORDINATE_DIGIT_COUNT = 6;
// The numeric keypads of iOS have no minus sign.
const COORDINATE_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' });

/** Calls `onPair({ lat, lng })` when it receives both coordinates. */
function CoordinateField({ onPair, ...fieldProps }) {
    function splitPair(text) {
        const pair = parseCoordinatePair(text);
        if (pair) {
            onPair(pair);
        }
    }

    return (
        <FormField {...fieldProps} style={styles.column}>
            {({ value, hasError, onChange }) => (
                <TextBox
                    aria-label={fieldProps.label}
                    value={value}
                    hasError={hasError}
                    keyboardType={COORDINATE_KEYBOARD}
                    autoCorrect={false}
                    onChangeText={(text) => {
                        onChange(text);
                        // A pair that is typed key by key is complete only on blur.
                        if (Math.abs(text.length - value.length) > 1) {
                            splitPair(text);
                        }
                    }}
                    onBlur={() => splitPair(value)}
                />
            )}
        </FormField>
    );
}

export function ProjectSiteFields({ form, getFieldProps }) {
    const { t } = useTranslation();
    const [lat, lng, geofenceRadiusM, locationCheckRequired] = useWatch({
        control: form.control,
        name: ['lat', 'lng', 'geofenceRadiusM', 'locationCheckRequired'],
    });
    const site = parseSite({ lat, lng, geofenceRadiusM });
    const lacksPosition = lat.trim() === '' || lng.trim() === '';

    function setPosition(position) {
        for (const name of ['lat', 'lng']) {
            form.setValue(name, String(Number(position[name].toFixed(COORDINATE_DIGIT_COUNT))));
        }
        form.trigger(['lat', 'lng']);
    }

    return (
        <>
            <TextField {...getFieldProps('address')} autoComplete="street-address" />
            <View style={styles.position}>
                <View style={styles.row}>
                    <CoordinateField {...getFieldProps('lat')} onPair={setPosition} />
                    <CoordinateField {...getFieldProps('lng')} onPair={setPosition} />
                </View>
                <AppText variant="caption" secondary>
                    {t('projects.form.positionHint')}
                </AppText>
            </View>
            <MyPositionButton onPosition={setPosition} />
            {site && <SiteMapFrame site={site} />}
            <TextField {...getFieldProps('geofenceRadiusM')} inputMode="numeric" />
            <CheckboxField {...getFieldProps('locationCheckRequired')} />
            {locationCheckRequired && lacksPosition && (
                <Banner tone="amber" icon="alert-triangle" message={t('projects.form.checkWithoutPosition')} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    position: { gap: 6 },
    row: { flexDirection: 'row', gap: spacing.md },
    column: { flex: 1 },
});
