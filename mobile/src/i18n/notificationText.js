/** Returns the `{ title, body }` of a notification in the reader's language. `actor` is the user who caused it. */
export function describeNotification(t, { type, params }, actor) {
    const values = { replace: { ...params, actor: actor?.displayName ?? t('common.someone') } };
    return {
        title: t(`notifications.types.${type}.title`, values),
        body: t(`notifications.types.${type}.body`, values),
    };
}
