import { expectText, launchSignedIn, restart, tap } from './support/app.js';
import { aRide, asStop, CHAUFFEUR, JFK } from './support/examples.js';
import { mockPhone } from './support/phone.js';

test("a ride that was stored in one language has the operator's words in another, offline", async () => {
  const ride = aRide({
    status: 'ARRIVED',
    assignment: CHAUFFEUR,
    dropoff: { ...asStop(JFK), translations: { es: { address: 'Aeropuerto Kennedy (JFK)' } } },
    meeting: {
      airport: 'LGW',
      terminal: 'North Terminal',
      terminalFrom: 'RIDER',
      instructions: 'Turn right.',
      signName: null,
      translations: { es: { terminal: 'Terminal Norte', instructions: 'Gire a la derecha.' } },
    },
  });
  const api = await launchSignedIn({ rides: [ride] });
  api.reachable = false;
  mockPhone.languages = ['es-US'];
  await restart();
  await tap(/^Reservas/);
  await tap('Aeropuerto Kennedy (JFK)');
  for (const text of ['LGW · Terminal Norte', 'Gire a la derecha.', /de color negro$/]) expectText(text);
});
