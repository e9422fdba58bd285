/** Removes the listener or timer that the call returning it added. */
export type Unsubscribe = () => void;
