import { Pill } from '../../components/Pill';
import { PillRow } from '../../components/PillRow';
import { useDefectSuggestions } from '../../hooks/useDefectFormOptions';

export function Suggestions({ projectId, field, typedText, wrap, onSelect }) {
    const suggestions = useDefectSuggestions({ projectId, field, typedText });
    return (
        <PillRow wrap={wrap}>
            {suggestions.map((text) => (
                <Pill key={text} label={text} onPress={() => onSelect(text)} />
            ))}
        </PillRow>
    );
}
