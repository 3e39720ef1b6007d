import {createContext, useContext, type ReactNode} from 'react';
import {useLocator, type Locator} from './useLocator';

const SensorContext = createContext<Locator | null>(null);

/** Holds the device's position, which changes every second, outside the store. */
export const SensorProvider = ({children}: {children: ReactNode}) => (
  <SensorContext value={useLocator()}>{children}</SensorContext>
);

export const useSensors = (): Locator => {
  const sensors = useContext(SensorContext);
  if (!sensors) {
    throw new Error('useSensors needs a SensorProvider above it.');
  }
  return sensors;
};
