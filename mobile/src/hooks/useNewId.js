import { useState } from 'react';
import { useServices } from './useRuntime';

/** The id of the record that a form will create. It is fixed early, so that saving twice makes one record. */
export function useNewId() {
    const [id] = useState(useServices().createId);
    return id;
}
