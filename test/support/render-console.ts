import { buildIncident, INCIDENT_ID } from './builders';
import { AGENT, MEDICAL_ID, OWN_ASSIGNMENT, PROVIDER } from './console-fixtures';
import { advanceScreenTime, renderApp } from './render-app';

const ACTION_ROUTE = 'POST /incidents/{id}/actions';

/** Renders the queue as AGENT, on a server that holds one incident with `fields`. */
export async function renderConsole(fields, { url = '/console', routes, ...options } = {}) {
  const incident = buildIncident(fields);
  const app = await renderApp(url, {
    ...options,
    user: AGENT,
    routes: {
      'GET /incidents': [incident],
      'GET /incidents/{id}': incident,
      'GET /incidents/{id}/timeline': [],
      'GET /incidents/{id}/medical-id': MEDICAL_ID,
      'GET /providers': [PROVIDER],
      'POST /incidents/{id}/assignment': () => Object.assign(incident, OWN_ASSIGNMENT),
      'POST /incidents/{id}/takeover': () => Object.assign(incident, OWN_ASSIGNMENT),
      'DELETE /incidents/{id}/assignment': () => Object.assign(incident, { agentId: null }),
      [ACTION_ROUTE]: incident,
      ...routes,
    },
  });
  // The detail's own requests start once the incident has rendered.
  await advanceScreenTime();

  return {
    ...app,
    listActionBodies: () => app.server.listRequests(ACTION_ROUTE).map(({ body }) => body),
    /** Changes the incident on the server and sends the event. */
    async changeIncident(changes) {
      app.server.sendEvent({ type: 'incidentChanged', incident: Object.assign(incident, changes) });
      await advanceScreenTime();
    },
  };
}

/** Renders the detail of an incident that is assigned to AGENT, unless `fields` says otherwise. */
export function renderIncidentDetail(fields, options) {
  const url = `/console/incidents/${INCIDENT_ID}`;
  return renderConsole({ ...OWN_ASSIGNMENT, ...fields }, { url, ...options });
}
