const POLL_INTERVAL_MS = 100;
/** Polls the stored deadlines, so a pending incident also opens after a server restart. */
export function startCountdownTimer(intake, logger, shutdownSignal) {
    const timer = setInterval(() => {
        try {
            intake.openDueIncidents();
        }
        catch (error) {
            logger.error({ err: error }, 'Opening pending incidents failed; the next poll retries');
        }
    }, POLL_INTERVAL_MS);
    shutdownSignal.addEventListener('abort', () => clearInterval(timer));
}
