import { Router } from 'express';
import { z } from 'zod';
const messageSchema = z.object({ to: z.string(), body: z.string() });
export function createSmsRoutes({ smsSender, config }) {
    const router = Router();
    router.get('/sms', (_request, response) => {
        response.json(smsSender.messages);
    });
    // Acts as the mobile network and the SMS gateway: passes a phone's SMS to the real webhook.
    router.post('/sms', async (request, response) => {
        const message = messageSchema.parse(request.body);
        await smsSender.sendSms(message);
        const { status } = await fetch(`http://127.0.0.1:${request.socket.localPort}/sms/inbound`, {
            method: 'POST',
            headers: { 'Content-Type': 'application/json', 'X-Webhook-Secret': config.smsWebhookSecret },
            body: JSON.stringify({ body: message.body }),
        });
        response.status(status).end();
    });
    return router;
}
