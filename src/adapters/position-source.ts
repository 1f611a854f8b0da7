import type { Position } from '@/lib/geo';

/** Single fixes outside a trip. Each resolves with null without permission, and never prompts. */
export interface PositionSource {
  getLastKnownPosition(): Promise<Position | null>;
  getCurrentPosition(): Promise<Position | null>;
}
