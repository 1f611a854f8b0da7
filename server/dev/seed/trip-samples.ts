import type { Schemas } from '../../src/models.js';

type Drive = Pick<Schemas['TripUpload'], 'distanceKm' | 'maxSpeedKmh' | 'route'>;

export interface TripSample {
  drive: Drive;
  ageDays: number;
  /** South African time, as HH:mm. */
  startTime: string;
  durationMinutes: number;
}

function reverseDrive(drive: Drive): Drive {
  return { ...drive, route: [...drive.route].reverse() };
}

// Each drive starts in Randburg.
const TO_MIDRAND: Drive = {
  distanceKm: 28.9,
  maxSpeedKmh: 118,
  route: [
    { lat: -26.1039, lng: 27.9767 },
    { lat: -26.0979, lng: 27.9814 },
    { lat: -26.098, lng: 27.9866 },
    { lat: -26.0733, lng: 27.9733 },
    { lat: -26.0653, lng: 27.9791 },
    { lat: -26.0408, lng: 28.0085 },
    { lat: -26.0341, lng: 28.0331 },
    { lat: -26.0452, lng: 28.0946 },
    { lat: -26.0412, lng: 28.1044 },
    { lat: -26.0073, lng: 28.1196 },
    { lat: -25.9808, lng: 28.1253 },
    { lat: -25.9818, lng: 28.133 },
    { lat: -25.9739, lng: 28.1354 },
  ],
};

const TO_AIRPORT: Drive = {
  distanceKm: 45.1,
  maxSpeedKmh: 121,
  route: [
    { lat: -26.1039, lng: 27.9767 },
    { lat: -26.0979, lng: 27.9814 },
    { lat: -26.0982, lng: 27.9866 },
    { lat: -26.0753, lng: 27.9724 },
    { lat: -26.0672, lng: 27.9774 },
    { lat: -26.0408, lng: 28.0085 },
    { lat: -26.0342, lng: 28.0355 },
    { lat: -26.0424, lng: 28.0863 },
    { lat: -26.0505, lng: 28.1014 },
    { lat: -26.0959, lng: 28.1184 },
    { lat: -26.1225, lng: 28.1361 },
    { lat: -26.1485, lng: 28.1312 },
    { lat: -26.1679, lng: 28.134 },
    { lat: -26.1628, lng: 28.1561 },
    { lat: -26.1296, lng: 28.2077 },
    { lat: -26.133, lng: 28.2281 },
  ],
};

const TO_SOWETO: Drive = {
  distanceKm: 25.5,
  maxSpeedKmh: 109,
  route: [
    { lat: -26.1039, lng: 27.9767 },
    { lat: -26.1151, lng: 27.9721 },
    { lat: -26.126, lng: 27.9742 },
    { lat: -26.1285, lng: 27.9698 },
    { lat: -26.1157, lng: 27.9534 },
    { lat: -26.1262, lng: 27.942 },
    { lat: -26.1533, lng: 27.9271 },
    { lat: -26.1698, lng: 27.9425 },
    { lat: -26.2171, lng: 27.9575 },
    { lat: -26.2207, lng: 27.9315 },
    { lat: -26.2483, lng: 27.904 },
  ],
};

const TO_CRAIGHALL: Drive = {
  distanceKm: 6.6,
  maxSpeedKmh: 64,
  route: [
    { lat: -26.1039, lng: 27.9767 },
    { lat: -26.0979, lng: 27.9818 },
    { lat: -26.1006, lng: 28.005 },
    { lat: -26.0991, lng: 28.0106 },
    { lat: -26.1144, lng: 28.0209 },
    { lat: -26.119, lng: 28.0267 },
  ],
};

export const TRIP_SAMPLES: TripSample[] = [
  { drive: TO_MIDRAND, ageDays: 0, startTime: '07:11', durationMinutes: 31 },
  { drive: reverseDrive(TO_MIDRAND), ageDays: 1, startTime: '17:20', durationMinutes: 44 },
  { drive: TO_MIDRAND, ageDays: 1, startTime: '07:05', durationMinutes: 34 },
  { drive: reverseDrive(TO_CRAIGHALL), ageDays: 2, startTime: '13:40', durationMinutes: 14 },
  { drive: TO_CRAIGHALL, ageDays: 2, startTime: '12:48', durationMinutes: 12 },
  { drive: reverseDrive(TO_SOWETO), ageDays: 4, startTime: '18:32', durationMinutes: 29 },
  { drive: TO_SOWETO, ageDays: 4, startTime: '10:15', durationMinutes: 27 },
  { drive: reverseDrive(TO_AIRPORT), ageDays: 12, startTime: '16:25', durationMinutes: 68 },
  { drive: TO_AIRPORT, ageDays: 12, startTime: '14:50', durationMinutes: 41 },
];

/** On the N1 to Midrand. */
export const CRASH_POINT = { lat: -26.0073, lng: 28.1196 };

export const CRASH_TRIP_SAMPLE: TripSample = {
  drive: {
    distanceKm: 23.8,
    maxSpeedKmh: 112,
    route: [...TO_MIDRAND.route.slice(0, 9), CRASH_POINT],
  },
  ageDays: 9,
  startTime: '14:05',
  durationMinutes: 27,
};
