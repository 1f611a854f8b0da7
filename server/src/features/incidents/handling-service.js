import { ApiError } from '../../http/problem.js';
import { applyTransition, findBlockReason } from './transitions.js';
function assertAssignee(incident, agent) {
    if (incident.agentId !== agent.id) {
        const detail = `Incident ${incident.id} is not assigned to agent ${agent.id}`;
        throw new ApiError(403, 'notAssignee', detail);
    }
}
export function createHandlingService(dependencies) {
    const { clock, incidents, providers, commitChanges } = dependencies;
    function getVisibleIncident(viewer, id) {
        const incident = incidents.findIncident(id);
        const isVisible = viewer.role === 'agent' ? incident?.openedAt !== null : incident?.userId === viewer.id;
        if (!incident || !isVisible) {
            throw new ApiError(404, 'notFound', `Incident ${id} was not found`);
        }
        return incident;
    }
    function getActiveIncident(viewer, id) {
        const incident = getVisibleIncident(viewer, id);
        if (incident.closedAt !== null) {
            throw new ApiError(409, 'incidentEnded', `Incident ${id} has status ${incident.status}`);
        }
        return incident;
    }
    function commitChange(incident, entry) {
        commitChanges({ incident, timelineEntries: [entry] });
        return incident;
    }
    function setAssignee(incident, agent) {
        if (incident.agentId === agent.id) {
            return incident;
        }
        const type = incident.agentId === null ? 'assigned' : 'takenOver';
        return commitChange({ ...incident, agentId: agent.id, agentName: agent.fullName }, { type, agentId: agent.id, detail: incident.agentName });
    }
    function getProviderName({ providerId }) {
        const provider = providerId && providers.findProvider(providerId);
        if (!provider) {
            throw new ApiError(400, 'invalidRequest', 'dispatch requires the providerId of a provider');
        }
        return provider.name;
    }
    function applyAction(agent, id, input) {
        const { action } = input;
        const previous = getActiveIncident(agent, id);
        assertAssignee(previous, agent);
        const reason = findBlockReason(previous, action, agent.id);
        if (reason) {
            const detail = `Action ${action} is blocked for incident ${id}: ${reason}`;
            throw new ApiError(409, 'actionNotAllowed', detail);
        }
        const incident = applyTransition(previous, action, clock.now());
        const entry = { type: action, agentId: agent.id };
        const notes = input.notes?.trim() || null;
        if (action === 'dispatch') {
            const providerName = getProviderName(input);
            return commitChange({ ...incident, providerName, dispatchNotes: notes }, { ...entry, detail: providerName });
        }
        if (action === 'closeWithoutDispatch') {
            if (!notes) {
                throw new ApiError(400, 'invalidRequest', `${action} requires the reason in notes`);
            }
            return commitChange(incident, { ...entry, detail: notes });
        }
        return commitChange(incident, entry);
    }
    return {
        getVisibleIncident,
        applyAction,
        setAddress(caller, id, address) {
            const incident = getActiveIncident(caller, id);
            const isAgent = caller.role === 'agent';
            if (isAgent) {
                assertAssignee(incident, caller);
            }
            return commitChange({ ...incident, address: address.trim() }, { type: 'addressChanged', agentId: isAgent ? caller.id : null });
        },
        assignIncident(agent, id) {
            const incident = getActiveIncident(agent, id);
            if (incident.agentId !== null && incident.agentId !== agent.id) {
                const detail = `Incident ${id} is assigned to agent ${incident.agentId}`;
                throw new ApiError(409, 'assignedToAnotherAgent', detail);
            }
            return setAssignee(incident, agent);
        },
        releaseIncident(agent, id) {
            const incident = getActiveIncident(agent, id);
            assertAssignee(incident, agent);
            return commitChange({ ...incident, agentId: null, agentName: null }, { type: 'released', agentId: agent.id });
        },
        takeOverIncident: (agent, id) => setAssignee(getActiveIncident(agent, id), agent),
    };
}
