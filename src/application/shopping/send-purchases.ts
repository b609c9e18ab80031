import type { UserSession } from '@application/session/user-session';
import type { UnitSystem } from '@domain/profile/profile';
import type { Purchase } from '@domain/shopping/shopping-lines';
import { createWhatsAppUrl, formatShoppingMessage } from '@domain/shopping/shopping-message';

/** Opens WhatsApp with `purchases`, or the share sheet with the same text when WhatsApp is not installed. */
export async function sendPurchases(
  session: UserSession,
  purchases: readonly Purchase[],
  units: UnitSystem,
): Promise<void> {
  const { shareGateway } = session.dependencies;
  const message = formatShoppingMessage(purchases, units);
  // canOpenURL can report WhatsApp absent when it is installed, so the rejection of openUrl decides.
  await shareGateway.openUrl(createWhatsAppUrl(message)).catch(() => shareGateway.shareText(message));
}
