import './development-page.css';
import type { ReactNode } from 'react';
import { SelectedWatch } from './selected-watch';
import { SignInCodes } from './sign-in-codes';

const PREVIEW_URL = import.meta.env.VITE_PREVIEW_URL;

export function DevelopmentPage(): ReactNode {
  return (
    <main className="development-page">
      {PREVIEW_URL && (
        <iframe
          className="phone"
          title="Phone app"
          src={PREVIEW_URL}
          allow="microphone; camera; autoplay; clipboard-write"
        />
      )}
      <div className="tools">
        <header>
          <p className="muted">The app, with a simulated watch in an invented town</p>
          <h1>Family Safety Tracker</h1>
        </header>
        <SignInCodes />
        <SelectedWatch />
      </div>
    </main>
  );
}
