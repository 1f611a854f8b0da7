export function createFakeSmsSender(onMessage) {
    const messages = [];
    return {
        messages,
        async sendSms(message) {
            messages.push(message);
            onMessage?.(message);
        },
    };
}
