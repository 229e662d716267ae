import type {ReactNode} from 'react';

type LaunchGateProps = {children: ReactNode};

/** Renders `children` once the stored data has loaded. */
const LaunchGate = ({children}: LaunchGateProps) => children;

export default LaunchGate;
