export function createFakePushSender() {
    const messages = [];
    return {
        messages,
        async sendPush(message) {
            messages.push(message);
        },
    };
}
