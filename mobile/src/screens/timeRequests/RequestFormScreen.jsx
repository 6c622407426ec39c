import { TIME_REQUEST_TYPES } from '@chalkline/domain/timeRequests';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { DraftGate } from '../../components/form/DraftGate';
import { DraftNotice } from '../../components/form/DraftNotice';
import { FormContent } from '../../components/form/FormContent';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { Header } from '../../components/Header';
import { RecordGate } from '../../components/RecordGate';
import { Screen } from '../../components/Screen';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { saveTimeRequests } from '../../hooks/timeRequestWrites';
import { useAction } from '../../hooks/useAction';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useNewId } from '../../hooks/useNewId';
import { useServices } from '../../hooks/useRuntime';
import { useRequestOptions } from '../../hooks/useTimeRequests';
import { useOrganization, useWorkspace } from '../../hooks/useWorkspace';
import { showSuccess } from '../../utils/feedback';
import { RequestFields } from './RequestFields';
import { buildInitialValues, buildPayloads, createRequestFormSchema } from './requestFormValues';
import { getTimeValues } from './timeValues';

/** Returns the id of the record that the form was opened from, if any. */
function getSourceId({ rejectedRequestId, refusedEntryId, entryId }) {
    return rejectedRequestId ?? refusedEntryId ?? entryId;
}

/** Returns the form's values. The fields depend on each other, so a change revalidates all of them. */
function useValidatedValues({ control, trigger, formState: { isSubmitted } }) {
    const values = useWatch({ control });
    const valuesKey = JSON.stringify(values);
    useEffect(() => {
        if (isSubmitted) {
            trigger();
        }
    }, [valuesKey, isSubmitted, trigger]);
    return values;
}

function RequestForm({ params, options, draft }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const workspace = useWorkspace();
    const { timeZone } = useOrganization();
    const { createId } = useServices();
    const id = useNewId();
    const context = { ...options, timeZone, getNow: workspace.serverClock.now };
    const initialValues = buildInitialValues(params, context);
    const form = useDraftForm({ draft, schema: createRequestFormSchema(context), initialValues });
    const values = useValidatedValues(form);
    const isTypeFixed = Boolean(getSourceId(params));

    function setValues(newValues) {
        Object.entries(newValues).forEach(([name, value]) => form.setValue(name, value));
    }

    function selectEntry(entry) {
        setValues({ entryId: entry.id, ...getTimeValues(entry.clockIn, entry.clockOut, timeZone) });
    }

    // A change of type alone starts no draft.
    const changeType = useAction((type) =>
        form.hasDraft() ? setValues({ type }) : form.resetDraft({ ...initialValues, type }),
    );

    const send = useAction(async ({ reason, ...validValues }) => {
        const payloads = buildPayloads(validValues, timeZone).map((payload) => ({ ...payload, reason }));
        await saveTimeRequests(workspace, { id, payloads, createId, refusedEntryId: params.refusedEntryId });
        showSuccess(t('timeRequests.form.saved'));
        await form.removeDraft();
        // A replaced clock-in has no screen to return to.
        if (!params.type || params.refusedEntryId) {
            navigation.popTo('Tabs', { screen: 'Time', params: { section: 'requests' } });
        } else if (navigation.isFocused()) {
            navigation.goBack();
        }
    });

    return (
        <Screen>
            <Header
                leading="close"
                title={t('timeRequests.title')}
                subtitle={isTypeFixed && t(`timeRequests.types.${values.type}`)}
            >
                {!isTypeFixed && (
                    <SegmentedTabs
                        tabs={TIME_REQUEST_TYPES.map((value) => ({ value, label: t(`timeRequests.types.${value}`) }))}
                        value={values.type}
                        onChange={changeType.run}
                    />
                )}
            </Header>
            <FormContent key={values.type}>
                {form.isRestored && <DraftNotice onDiscard={() => form.resetDraft(initialValues)} />}
                {Boolean(params.refusedEntryId) && (
                    <Banner tone="blue" icon="info" message={t('timeRequests.form.replacesClockIn')} />
                )}
                <RequestFields control={form.control} values={values} context={context} onSelectEntry={selectEntry} />
            </FormContent>
            <BottomBar>
                <Button
                    icon="send"
                    label={t('timeRequests.form.send')}
                    isBusy={send.isPending}
                    onPress={() => form.handleSubmit(send.run)()}
                />
            </BottomBar>
            <LeaveGuard form={form} />
        </Screen>
    );
}

/**
 * The route's optional `type`, `entryId`, `projectId`, `absenceType`, `proposedStart`, `proposedEnd`, `proposedBreaks`
 * and the `dates` of an absence prefill the form. Sending it replaces the clock-in `refusedEntryId`.
 * `rejectedRequestId` names the request that it repeats.
 */
export function RequestFormScreen({ route: { params = {} } }) {
    const { t } = useTranslation();
    const query = useRequestOptions(params.entryId);
    const title = t('timeRequests.title');
    const draftName = `timeRequest/${getSourceId(params) ?? 'new'}`;
    return (
        <RecordGate query={query} title={title}>
            {(options) => (
                <DraftGate name={draftName} title={title}>
                    {(draft) => <RequestForm params={params} options={options} draft={draft} />}
                </DraftGate>
            )}
        </RecordGate>
    );
}
