import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

export default function NotFoundRoute(): ReactNode {
  return <Redirect href="/" />;
}
