import { useState } from 'react';
import { CodeStep } from './CodeStep.js';
import { EmailStep } from './EmailStep.js';

export function SignInScreen() {
  const [{ email, sent }, setProgress] = useState({ email: '', sent: false });
  return sent ? (
    <CodeStep email={email} onBack={() => setProgress({ email, sent: false })} />
  ) : (
    <EmailStep email={email} onSent={(to) => setProgress({ email: to, sent: true })} />
  );
}
