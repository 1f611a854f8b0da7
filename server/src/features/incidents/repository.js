const SELECT_INCIDENT = `
  SELECT incidents.id, user_id AS userId, users.full_name AS userName, users.phone AS userPhone,
    type, status, outcome, user_response AS userResponse, received_by_sms AS receivedBySms,
    plan_id AS planId, lat, lng, accuracy_m AS accuracyM, located_at AS locatedAt,
    heading_deg AS headingDeg, address, speed_before_kmh AS speedBeforeKmh, peak_g AS peakG,
    impact_rule AS impactRule, agent_id AS agentId, agents.full_name AS agentName,
    call_status AS callStatus, unanswered_call_count AS unansweredCallCount,
    provider_name AS providerName, dispatch_notes AS dispatchNotes, occurred_at AS occurredAt,
    incidents.created_at AS createdAt, countdown_ends_at AS countdownEndsAt,
    opened_at AS openedAt, closed_at AS closedAt
  FROM incidents
  LEFT JOIN users ON users.id = user_id
  LEFT JOIN users AS agents ON agents.id = agent_id`;
function toRecord(row) {
    return { ...row, receivedBySms: row.receivedBySms === 1 };
}
export function createIncidentRepository(database) {
    const selectById = database.prepare(`${SELECT_INCIDENT} WHERE incidents.id = ?`);
    const selectQueued = database.prepare(`${SELECT_INCIDENT}
    WHERE opened_at IS NOT NULL AND closed_at IS NULL ORDER BY opened_at LIMIT 500`);
    const selectByUser = database.prepare(`${SELECT_INCIDENT} WHERE user_id = ? ORDER BY incidents.created_at DESC LIMIT 50`);
    const selectDue = database.prepare(`${SELECT_INCIDENT} WHERE status = 'pending' AND countdown_ends_at <= ?`);
    const upsertIncident = database.prepare(`
    INSERT INTO incidents (
      id, user_id, type, status, outcome, user_response, received_by_sms, plan_id, lat, lng,
      accuracy_m, located_at, heading_deg, address, speed_before_kmh, peak_g, impact_rule,
      agent_id, call_status, unanswered_call_count, provider_name, dispatch_notes, occurred_at,
      created_at, countdown_ends_at, opened_at, closed_at
    ) VALUES (
      @id, @userId, @type, @status, @outcome, @userResponse, @receivedBySms, @planId, @lat, @lng,
      @accuracyM, @locatedAt, @headingDeg, @address, @speedBeforeKmh, @peakG, @impactRule,
      @agentId, @callStatus, @unansweredCallCount, @providerName, @dispatchNotes, @occurredAt,
      @createdAt, @countdownEndsAt, @openedAt, @closedAt
    ) ON CONFLICT (id) DO UPDATE SET
      status = @status, outcome = @outcome, user_response = @userResponse,
      received_by_sms = @receivedBySms, lat = @lat, lng = @lng, accuracy_m = @accuracyM,
      located_at = @locatedAt, heading_deg = @headingDeg, address = @address,
      speed_before_kmh = @speedBeforeKmh, peak_g = @peakG, impact_rule = @impactRule,
      agent_id = @agentId, call_status = @callStatus, unanswered_call_count = @unansweredCallCount,
      provider_name = @providerName, dispatch_notes = @dispatchNotes,
      countdown_ends_at = @countdownEndsAt, opened_at = @openedAt, closed_at = @closedAt`);
    const selectEvents = database.prepare(`
    SELECT incident_events.id, type, full_name AS actorName, detail,
      incident_events.created_at AS createdAt
    FROM incident_events LEFT JOIN users ON users.id = agent_id
    WHERE incident_id = ? ORDER BY incident_events.id DESC LIMIT 200`);
    const insertEvent = database.prepare(`
    INSERT INTO incident_events (incident_id, type, agent_id, detail, created_at)
    VALUES (?, ?, ?, ?, ?)`);
    return {
        findIncident(id) {
            const row = selectById.get(id);
            return row && toRecord(row);
        },
        listQueuedIncidents: () => selectQueued.all().map(toRecord),
        listUserIncidents: (userId) => selectByUser.all(userId).map(toRecord),
        listDueIncidents: (time) => selectDue.all(time.toISOString()).map(toRecord),
        saveIncident: (incident) => upsertIncident.run({ ...incident, receivedBySms: Number(incident.receivedBySms) }),
        listTimeline: (incidentId) => selectEvents.all(incidentId),
        appendTimelineEntry: (incidentId, { type, agentId = null, detail = null }, time) => insertEvent.run(incidentId, type, agentId, detail, time.toISOString()),
    };
}
