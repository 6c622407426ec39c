import { matchesSearch } from '@chalkline/domain/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../MenuSheet';
import { SearchField } from '../SearchField';
import { SelectBox } from '../SelectBox';
import { FormField } from './FormField';

const SEARCH_THRESHOLD = 12;
const MAX_VISIBLE_COUNT = 60;

function OptionSheet({ title, options, value, onChange, onClose }) {
    const { t } = useTranslation();
    const [searchText, setSearchText] = useState('');
    const rows = options
        .filter(({ label }) => matchesSearch(searchText, [label]))
        .slice(0, MAX_VISIBLE_COUNT)
        .map((option) => ({
            title: option.label,
            isSelected: option.value === value,
            onPress: () => onChange(option.value),
        }));
    return (
        <MenuSheet title={title} options={rows} onClose={onClose}>
            {options.length > SEARCH_THRESHOLD && (
                <SearchField
                    outlined
                    placeholder={t('common.search')}
                    value={searchText}
                    onChangeText={setSearchText}
                />
            )}
        </MenuSheet>
    );
}

/** Holds the `value` of one of `options`, each `{ value, label }`. For a few short options, use ChoiceField. */
export function SelectField({ label, icon, placeholder, options, ...fieldProps }) {
    const [isPicking, setIsPicking] = useState(false);
    return (
        <FormField label={label} {...fieldProps}>
            {({ value, onChange, hasError }) => (
                <>
                    <SelectBox
                        label={label}
                        icon={icon}
                        text={options.find((option) => option.value === value)?.label}
                        placeholder={placeholder}
                        hasError={hasError}
                        onPress={() => setIsPicking(true)}
                    />
                    {isPicking && (
                        <OptionSheet
                            title={label}
                            options={options}
                            value={value}
                            onChange={onChange}
                            onClose={() => setIsPicking(false)}
                        />
                    )}
                </>
            )}
        </FormField>
    );
}
