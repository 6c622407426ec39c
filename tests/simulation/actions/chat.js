import { canDeleteMessage } from '@chalkline/domain/permissions/messages';
import { findChannel } from '@chalkline/mobile/src/storage/queries/channels';

const ATTACHMENTS = [
    { kind: 'photo', name: 'Photo.jpg' },
    { kind: 'document', name: 'Log.txt' },
    { kind: 'voice', name: 'Voice.m4a', durationS: 3, levels: [20, 80] },
];

async function chooseChannel({ workspace, user, choose, chooseRecord }) {
    const isProjectChannel = choose([true, true, false]);
    const channelId = isProjectChannel ? (await chooseRecord('projects')).id : user.orgId;
    return choose([await findChannel(workspace.records, { channelId })].filter(Boolean));
}

export const chatActions = {
    async sendMessage(context) {
        await context.hooks.sendMessages(await chooseChannel(context), [{ text: context.label }]);
    },

    async sendAttachment(context) {
        const { hooks, label, choose, importFile } = context;
        const channel = await chooseChannel(context);
        const attachment = choose(ATTACHMENTS);
        const file = await importFile(attachment.name.split('.')[1]);
        await hooks.sendMessages(channel, [{ attachment: { ...attachment, ...file } }, { text: label }]);
    },

    async deleteMessage({ hooks, user, chooseRecord }) {
        await hooks.deleteMessage(await chooseRecord('messages', (message) => canDeleteMessage(user, message)));
    },

    async markChannelRead(context) {
        await context.hooks.markChannelRead(await chooseChannel(context));
    },

    async toggleMute(context) {
        const channel = await chooseChannel(context);
        await context.hooks.setMuted(channel, !channel.muted);
    },

    async markNotificationRead({ hooks, chooseRecord }) {
        const { target } = await chooseRecord('notifications', ({ readAt }) => !readAt);
        await hooks.markTargetRead(target.id);
    },
};
