import type { Unsubscribe } from '../subscription';

interface Subscription {
  remove(): void;
}

/** An Expo module that emits one event. */
export interface NativeEventSource<EventName extends string, Payload> {
  addListener(eventName: EventName, listener: (payload: Payload) => void): Subscription;
}

export function toUnsubscribe(subscription: Subscription): Unsubscribe {
  return () => subscription.remove();
}
