import type { Place } from '@/domain/place';
import { createEmitter } from '@/services/emitter';
import type { Geofence } from '@/services/geofence';

export class FakeGeofence implements Geofence {
  places: readonly Place[] = [];
  registrationCount = 0;
  failsRegistration = false;

  private readonly enters = createEmitter<string>();
  private readonly exits = createEmitter<string>();
  private readonly errors = createEmitter<void>();
  onEnter = this.enters.subscribe;
  onExit = this.exits.subscribe;
  onError = this.errors.subscribe;
  emitEnter = this.enters.emit;
  emitExit = this.exits.emit;
  emitError = this.errors.emit;

  async register(places: readonly Place[]): Promise<void> {
    if (this.failsRegistration) throw new Error('Simulated registration failure.');
    this.registrationCount++;
    this.places = places;
  }

  async clear(): Promise<void> {
    this.places = [];
  }
}
