import * as Sentry from '@sentry/react-native';

// Messages, URLs and breadcrumb data can all quote user content. Error types and stack frames cannot.
function scrubBreadcrumb({ type, category, level, timestamp }) {
    return { type, category, level, timestamp };
}

function scrubEvent(event) {
    return {
        ...event,
        message: undefined,
        logentry: undefined,
        request: undefined,
        user: undefined,
        extra: undefined,
        breadcrumbs: event.breadcrumbs?.map(scrubBreadcrumb),
        exception: { values: event.exception?.values?.map((exception) => ({ ...exception, value: exception.type })) },
    };
}

export function createCrashReporter(dsn) {
    if (!dsn) {
        return { reportError: () => {} };
    }
    Sentry.init({
        dsn,
        sendDefaultPii: false,
        enableAutoSessionTracking: false,
        // iOS adds request URLs to native crash reports, which do not pass through beforeSend.
        enableNetworkBreadcrumbs: false,
        beforeSend: scrubEvent,
        beforeBreadcrumb: scrubBreadcrumb,
    });
    return {
        reportError(error) {
            Sentry.captureException(error);
        },
    };
}
