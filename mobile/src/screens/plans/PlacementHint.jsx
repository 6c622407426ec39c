import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';

export function PlacementHint({ hasPin }) {
    const { t } = useTranslation();
    return <Banner tone="blue" icon="crosshair" message={hasPin ? t('plans.pin.moveHint') : t('plans.pin.setHint')} />;
}
