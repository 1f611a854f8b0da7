/** A key that starts with another is invalidated with it. */
export const queryKeys = {
  incidentQueue: ['incidentQueue'],
  ownIncidents: ['ownIncidents'],
  incident: (id: string) => ['incident', id],
  incidentTimeline: (id: string) => ['incident', id, 'timeline'],
  // Not under `incident`, because the server logs every read.
  incidentMedicalId: (id: string) => ['incidentMedicalId', id],
  providers: ['providers'],
  ownMedicalId: ['ownMedicalId'],
  trips: ['trips'],
  trip: (id: string) => ['trips', id],
  plans: ['plans'],
  family: ['family'],
  claims: ['claims'],
  claim: (id: string) => ['claims', id],
  claimsColumn: (status: string) => ['claims', 'board', status],
};
