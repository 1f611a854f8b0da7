// Below the app's 10 s request timeout, so that the app receives the reason for a failure.
const GATEWAY_TIMEOUT_MS = 8000;
/** POSTs `payload` as JSON. Rejects on a timeout or a status other than 2xx. */
export async function postToGateway({ url, token }, payload) {
    const response = await fetch(url, {
        method: 'POST',
        headers: {
            'Content-Type': 'application/json',
            ...(token ? { Authorization: `Bearer ${token}` } : {}),
        },
        body: JSON.stringify(payload),
        redirect: 'error',
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) {
        throw new Error(`Gateway ${new URL(url).host} returned status ${response.status}`);
    }
}
