import type { Unsubscribe } from '@/services/unsubscribe';

/** Events that can launch the app. One that arrives before the app subscribes is delivered once. */
export class LaunchEvents<Event> {
  private handler: ((event: Event) => void) | undefined;
  private readonly undelivered: Event[] = [];

  subscribe = (handler: (event: Event) => void): Unsubscribe => {
    this.handler = handler;
    this.undelivered.splice(0).forEach((event) => handler(event));
    return () => {
      this.handler = undefined;
    };
  };

  emit = (event: Event): void => {
    if (this.handler) this.handler(event);
    else this.undelivered.push(event);
  };
}
