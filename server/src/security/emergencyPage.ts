import { hash } from 'node:crypto';
import type { Language } from '@galet/contract/language';
import { TERMS } from '@galet/contract/terms';
import type { Download } from '../http/route';

const TEXTS = {
  en: {
    title: 'Emergency block',
    intro: `This blocks the cards of the Galet account that this code belongs to, and signs out all its devices. Unblocking and transfers then wait ${TERMS.emergencyHoldHours} hours.`,
    label: 'Emergency code',
    button: 'Block the cards now',
    done: 'Done. The cards are blocked and every device is signed out.',
    unreachable:
      'We could not be reached. Check your connection and try again.',
  },
  fr: {
    title: 'Blocage d’urgence',
    intro: `Cette action bloque les cartes du compte Galet associé à ce code et déconnecte tous ses appareils. Déblocage et virements attendront ensuite ${TERMS.emergencyHoldHours} heures.`,
    label: 'Code d’urgence',
    button: 'Bloquer les cartes',
    done: 'C’est fait. Les cartes sont bloquées et tous les appareils sont déconnectés.',
    unreachable:
      'Nous sommes injoignables. Vérifiez votre connexion et réessayez.',
  },
};

const STYLE = `
body { margin: 0; padding: 16px; background: #F5F7FF; color: #111827; font: 16px/1.5 system-ui, sans-serif }
main { max-width: 420px; margin: 8vh auto; padding: 20px; border-radius: 20px; background: #FFF; box-shadow: 0 4px 12px #0F172A0F }
header { color: #1E5BAC; font-weight: 700 }
h1 { margin: 4px 0 8px; font-size: 26px; line-height: 1.2 }
form p { color: #5B6472 }
label { font-weight: 600 }
input, button { box-sizing: border-box; width: 100%; min-height: 48px; margin: 6px 0 10px; border-radius: 10px; font: inherit }
input { padding: 0 8px; border: 1px solid #5B6472; font-family: ui-monospace, monospace; letter-spacing: -0.5px }
button { border: 0; background: #B91C1C; color: #FFF; font-weight: 600; cursor: pointer }
[role=status] { margin: 0; color: #B91C1C; font-weight: 600 }
[hidden] + [role=status] { color: #15803D }`;

const SCRIPT = `
const form = document.querySelector('form');
const outcome = document.querySelector('[role=status]');
form.code.value = location.hash.slice(1);
history.replaceState(null, '', location.pathname);
form.addEventListener('submit', async event => {
  event.preventDefault();
  try {
    const body = JSON.stringify({ code: form.code.value });
    const response = await fetch('/emergency', { method: 'POST', headers: { 'content-type': 'application/json' }, body });
    form.hidden = response.ok;
    outcome.textContent = response.ok ? outcome.dataset.done : (await response.json()).message;
  } catch {
    outcome.textContent = outcome.dataset.unreachable;
  }
});`;

const POLICY = [
  "default-src 'none'",
  "connect-src 'self'",
  "frame-ancestors 'none'",
  "form-action 'none'",
  `style-src 'sha256-${hash('sha256', STYLE, 'base64')}'`,
  `script-src 'sha256-${hash('sha256', SCRIPT, 'base64')}'`,
].join('; ');

/** One small page, the same for everyone, that works on a borrowed phone with a poor connection. */
export function emergencyPage(language: Language): Download {
  const text = TEXTS[language];
  const content = `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${text.title} · Galet</title>
<style>${STYLE}</style>
<main>
  <header>Galet</header>
  <h1>${text.title}</h1>
  <form>
    <p>${text.intro}</p>
    <label for="code">${text.label}</label>
    <input id="code" required autocomplete="off" autocapitalize="characters" spellcheck="false">
    <button>${text.button}</button>
  </form>
  <p role="status" data-done="${text.done}" data-unreachable="${text.unreachable}"></p>
</main>
<script>${SCRIPT}</script>
</html>`;
  return {
    type: 'text/html; charset=utf-8',
    content,
    headers: { 'content-security-policy': POLICY },
  };
}
