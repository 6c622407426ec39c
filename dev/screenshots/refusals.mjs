/** Refuses every write and upload. The demo data is shared, so the refusal is made up in the browser. */
export async function refuseWrites(app, status, error) {
    const headers = { 'Access-Control-Allow-Origin': '*' };
    await app.page.route('**/files', (route) => route.fulfill({ status, headers, json: { error } }));
    await app.page.route('**/outbox', (route) => {
        const { items } = route.request().postDataJSON();
        return route.fulfill({ headers, json: { results: items.map(({ id }) => ({ id, status, error })) } });
    });
}

/** Brings an offline `app` online with its writes refused, and restarts it to clear the notice. */
export async function reconnectWithRefusal(app, status, error) {
    await refuseWrites(app, status, error);
    await app.setOffline(false);

    const notice = app.findText(app.t('sync.refusalNotice', { reason: app.t(`errors.codes.${error.code}`) }));
    await notice.waitFor();
    await app.page.reload();
    await app.expectText(new RegExp(`${app.t('sync.banner.failed')}|${app.t('sync.state.failed')}`));
}
