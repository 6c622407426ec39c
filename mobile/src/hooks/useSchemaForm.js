import { getIssueCode } from '@chalkline/domain/validation';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** A react-hook-form whose errors are the domain's error codes. */
export function useSchemaForm(schema, defaultValues) {
    return useForm({ resolver: zodResolver(schema, { error: getIssueCode }), defaultValues });
}
