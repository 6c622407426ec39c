import { useStoredDraft } from '../../hooks/useDraftForm';
import { RecordGate } from '../RecordGate';

/** Loads the draft `name`, then renders `children(draft)`, which passes it to `useDraftForm`. */
export function DraftGate({ name, ...gateProps }) {
    return <RecordGate key={name} query={useStoredDraft(name)} {...gateProps} />;
}
