/** Ends a subscription, a watch or anything else that was started. */
export type Stop = () => void;

/** A fact about the phone that can change while the app runs. */
export type LiveValue<Value> = {
  get: () => Value;
  subscribe: (onChange: (value: Value) => void) => Stop;
};

export function stopAll(stops: Stop[]): Stop {
  return () => stops.forEach((stop) => stop());
}
