/** Delivers values to one subscriber, and queues them while there is none. */
export function createChannel<Value>() {
  const queue: Value[] = [];
  let subscriber: ((value: Value) => void) | undefined;
  return {
    publish: (value: Value) => {
      if (subscriber) subscriber(value);
      else queue.push(value);
    },
    subscribe: (handler: (value: Value) => void) => {
      subscriber = handler;
      queue.splice(0).forEach(handler);
      return () => {
        subscriber = undefined;
      };
    },
  };
}
