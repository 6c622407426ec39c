import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { joinDetails } from '../../utils/text';
import { STATUS_STYLES } from './defectStyles';

export function SkippedDefectsSheet({ summary, skips, onClose }) {
    const { t } = useTranslation();
    return (
        <Sheet title={summary} closeLabel={t('common.done')} onClose={onClose}>
            <Banner tone="amber" icon="info" message={t('defects.bulk.skipped', { count: skips.length })} />
            <View>
                {skips.map(({ defect, skipReason }) => (
                    <ListRow
                        key={defect.id}
                        title={defect.title}
                        subtitle={joinDetails([
                            defect.number && `#${defect.number}`,
                            t(`defects.bulk.skipReasons.${skipReason}`),
                        ])}
                        {...STATUS_STYLES[defect.status]}
                    />
                ))}
            </View>
        </Sheet>
    );
}
