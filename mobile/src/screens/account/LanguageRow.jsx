import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageSheet } from '../../components/LanguageSheet';
import { ListRow } from '../../components/ListRow';
import { LANGUAGE_NAMES } from '../../i18n';

export function LanguageRow() {
    const { t, i18n } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <ListRow
                icon="globe"
                title={t('common.language')}
                subtitle={LANGUAGE_NAMES[i18n.language]}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && <LanguageSheet onClose={() => setIsOpen(false)} />}
        </>
    );
}
