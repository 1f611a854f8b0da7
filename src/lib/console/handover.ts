import type { TFunction } from 'i18next';

import type { Schemas } from '@/models';

import { formatCoordinates, formatDate, formatTime } from '../format';
import { getCoordinates } from '../geo';
import { formatIdNumber } from '../id-number';
import { formatPhone } from '../phone';
import { toCompassPoint } from './incident-fields';

type Incident = Schemas['Incident'];

export interface HandoverLine {
  label: string;
  value: string;
}

function joinParts(parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(', ');
}

function describePosition(t: TFunction, incident: Incident): string {
  const { accuracyM, headingDeg } = incident;
  const coordinates = getCoordinates(incident);
  const direction = headingDeg !== null && t(`console.compass.${toCompassPoint(headingDeg)}`);
  return joinParts([
    coordinates && formatCoordinates(coordinates),
    accuracyM !== null && t('console.location.accuracy', { metres: Math.ceil(accuracyM) }),
    direction && t('console.handover.heading', { direction }),
  ]);
}

function describeEvent(t: TFunction, incident: Incident): string {
  const { type, occurredAt, speedBeforeKmh, peakG } = incident;
  return joinParts([
    t(`console.detail.occurredAt.${type}`, { time: formatTime(occurredAt) }),
    formatDate(occurredAt),
    speedBeforeKmh !== null && t('console.impact.speedValue', { kmh: Math.round(speedBeforeKmh) }),
    peakG !== null && t('console.impact.peakValue', { g: peakG.toFixed(1) }),
  ]);
}

function listIncidentLines(t: TFunction, incident: Incident): HandoverLine[] {
  const { userName, userPhone, outcome } = incident;
  const fields = [
    ['patient', joinParts([userName, userPhone && formatPhone(userPhone)])],
    ['address', incident.address],
    ['position', describePosition(t, incident)],
    ['event', describeEvent(t, incident)],
    ['outcome', outcome && t(`console.outcomes.${outcome}`)],
    ['notes', incident.dispatchNotes],
  ] as const;
  return fields.flatMap(([name, value]) =>
    value ? [{ label: t(`console.handover.${name}`), value }] : [],
  );
}

/** An empty field reads "Not provided", because responders must not take it for "none". */
function listMedicalLines(t: TFunction, medicalId: Schemas['MedicalId']): HandoverLine[] {
  const { bloodType, idNumber, medicalAidName, medicalAidNumber } = medicalId;
  const contacts = medicalId.contacts.map(({ name, relation, phone }) =>
    joinParts([name, relation, formatPhone(phone)]),
  );
  const fields = [
    ['bloodType', bloodType && t(`medicalId.bloodTypes.${bloodType}`)],
    ['allergies', joinParts(medicalId.allergies)],
    ['conditions', joinParts(medicalId.conditions)],
    ['medications', joinParts(medicalId.medications)],
    ['medicalNotes', medicalId.notes],
    ['medicalAid', joinParts([medicalAidName, medicalAidNumber])],
    ['idNumber', idNumber && formatIdNumber(idNumber)],
    ['contacts', contacts.join('\n')],
  ] as const;
  return fields.map(([name, value]) => ({
    label: t(`console.handover.${name}`),
    value: value || t('medicalId.card.notProvided'),
  }));
}

/** What the agent tells the responders. It is built for display and never sent to the server. */
export function buildHandover(
  t: TFunction,
  incident: Incident,
  medicalId: Schemas['MedicalId'] | null,
): HandoverLine[] {
  const medicalLines = medicalId
    ? listMedicalLines(t, medicalId)
    : [{ label: t('console.medicalId.title'), value: t('console.handover.notLoaded') }];
  return [...listIncidentLines(t, incident), ...medicalLines];
}

export function formatHandover(lines: HandoverLine[]): string {
  return lines.map(({ label, value }) => `${label}: ${value}`).join('\n');
}
