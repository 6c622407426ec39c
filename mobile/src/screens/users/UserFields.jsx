import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/TextField';
import { Pill } from '../../components/Pill';
import { PillRow } from '../../components/PillRow';
import { suggestUsername } from './userFormValues';

function UsernameSuggestion({ form }) {
    const { t } = useTranslation();
    const { displayName, email, username } = useWatch({ control: form.control });
    const suggestion = suggestUsername(displayName);
    if (email || username || !suggestion) {
        return null;
    }
    return (
        <PillRow wrap>
            <Pill
                icon="plus"
                label={t('users.form.useSuggestion', { username: suggestion })}
                onPress={() => form.setValue('username', suggestion, { shouldValidate: true })}
            />
        </PillRow>
    );
}

/** The text fields of a user. `nameRef` receives the first input. */
export function UserFields({ form, nameRef }) {
    const { t } = useTranslation();
    const emailRef = useRef(null);
    const usernameRef = useRef(null);
    const personnelNumberRef = useRef(null);
    const username = useWatch({ control: form.control, name: 'username' });
    const { getFieldState, trigger } = form;

    // The error for a missing identifier sits at the email field, and a username resolves it too.
    useEffect(() => {
        if (username && getFieldState('email').error?.message === 'identifier_required') {
            trigger('email');
        }
    }, [username, getFieldState, trigger]);

    // Autofill is off because it would offer the admin's own details.
    const getFieldProps = (name) => ({
        control: form.control,
        name,
        label: t(`users.fields.${name}`),
        autoComplete: 'off',
        autoCapitalize: 'none',
        autoCorrect: false,
        enterKeyHint: 'next',
        submitBehavior: 'submit',
    });

    return (
        <>
            <TextField
                {...getFieldProps('displayName')}
                ref={nameRef}
                autoCapitalize="words"
                onSubmitEditing={() => emailRef.current.focus()}
            />
            <TextField
                {...getFieldProps('email')}
                ref={emailRef}
                inputMode="email"
                onSubmitEditing={() => usernameRef.current.focus()}
            />
            <TextField
                {...getFieldProps('username')}
                ref={usernameRef}
                hint={t('users.form.usernameHint')}
                onSubmitEditing={() => personnelNumberRef.current.focus()}
            />
            <UsernameSuggestion form={form} />
            <TextField
                {...getFieldProps('personnelNumber')}
                ref={personnelNumberRef}
                placeholder={t('users.form.optional')}
                enterKeyHint="done"
                submitBehavior="blurAndSubmit"
            />
        </>
    );
}
