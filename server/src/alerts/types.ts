import type { AlertGroup } from '@galet/contract/api';
import type { Words } from '../text/words';

function title(
  group: AlertGroup,
  en: string,
  fr: string,
): Words & { group: AlertGroup } {
  return { group, en, fr };
}

/** A title is all that a notification shows, so none holds an amount or a name. */
export const ALERT_TYPES = {
  cap_80: title('coach', 'Budget nearly used', 'Budget bientôt atteint'),
  cap_exceeded: title('coach', 'Budget used up', 'Budget atteint'),
  unusual_spend: title('coach', 'Unusual spending', 'Dépense inhabituelle'),
  saving_nudge: title(
    'coach',
    'A good time to save',
    'Le bon moment pour épargner',
  ),

  card_declined: title('cards', 'Card declined', 'Carte refusée'),
  card_ordered: title('cards', 'Card on its way', 'Carte en route'),

  account_closed: title('money', 'Account closed', 'Compte clôturé'),
  payee_needed: title('money', 'Money is waiting', 'De l’argent vous attend'),
  money_received: title('money', 'Money received', 'Argent reçu'),
  deposit_failed: title('money', 'Deposit failed', 'Versement échoué'),
  negative_balance: title('money', 'Balance below zero', 'Solde négatif'),
  transfer_sent: title('money', 'Transfer sent', 'Virement envoyé'),
  transfer_failed: title('money', 'Transfer failed', 'Virement échoué'),
  transfer_at_risk: title(
    'money',
    'Transfer not covered',
    'Virement non couvert',
  ),
  debit_announced: title('money', 'Direct debit ahead', 'Prélèvement à venir'),
  debit_returned: title('money', 'Direct debit returned', 'Prélèvement rejeté'),
  auto_saving_short: title(
    'money',
    'Automatic saving reduced',
    'Épargne automatique réduite',
  ),
  interest_paid: title('money', 'Interest paid', 'Intérêts versés'),
  fee_owed: title('money', 'Monthly fee unpaid', 'Cotisation impayée'),
  plan_changed: title('money', 'Plan changed', 'Formule modifiée'),

  support_reply: title(
    'support',
    'Support replied',
    'Réponse du service client',
  ),

  card_blocked: title('security', 'Card blocked', 'Carte bloquée'),
  wallet_added: title(
    'security',
    'Card added to a wallet',
    'Carte ajoutée à un portefeuille',
  ),
  passkey_added: title('security', 'Passkey added', 'Clé d’accès ajoutée'),
  passkey_removed: title(
    'security',
    'Passkey removed',
    'Clé d’accès supprimée',
  ),
  device_signed_out: title(
    'security',
    'Device signed out',
    'Appareil déconnecté',
  ),
  recovery_code_set: title(
    'security',
    'New recovery code',
    'Nouveau code de récupération',
  ),
  emergency_code_set: title(
    'security',
    'New emergency code',
    'Nouveau code d’urgence',
  ),
  emergency_block: title('security', 'Emergency block', 'Blocage d’urgence'),
  recovery_approved: title(
    'security',
    'Recovery under way',
    'Récupération en cours',
  ),
  account_recovered: title('security', 'Account recovered', 'Compte récupéré'),
  phone_changed: title('security', 'Phone number changed', 'Numéro modifié'),
  address_changed: title('security', 'Address changed', 'Adresse modifiée'),
};

export type AlertType = keyof typeof ALERT_TYPES;
