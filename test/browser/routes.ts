import { readdirSync } from 'node:fs';
import { importFile, invoice } from '../support/imports';

/** Every screen in app/, as a path such as `/recipes/[id]/edit`. */
export const ROUTES = readdirSync('app', { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => file.replace(/\.tsx$/, '').split(/[/\\]/))
  .map((parts) => `/${parts.filter((part) => part !== 'index' && part[0] !== '(').join('/')}`)
  .sort();

const DELIVERY = invoice(
  ['Dairy wholesaler', 'Invoice no: 20418-117'],
  '01100;Butter unsalted;1 kg;4;11.90;;47.60',
  '01110;Double cream;1 l;6;5.10;;30.60',
  '01770;Parmesan 24 months;2 kg;1;48.00;;48.00',
  '01820;Mascarpone;500 g;2;4.35;;8.70',
);

/** Gives the address of a route in the demo kitchen, with an import under review. */
export async function addressesIn({ manager, cook, location, idOf }) {
  const first = async (list, query = {}) => (await list({ query })).items[0];
  const review = await importFile(manager, DELIVERY, { kind: 'invoice' });
  const { date, task_id, due_at } = await first(manager.listCurrentChecks, {
    location_id: location.id,
  });
  const ids = {
    alerts: (await first(manager.listPriceAlerts)).id,
    cook: idOf('Coq au vin'),
    'haccp-tasks': task_id,
    imports: review.id,
    ingredients: idOf('Butter'),
    recipes: idOf('Steak tartare'),
    staff: cook.member.id,
    suppliers: (await first(manager.listSuppliers)).id,
  };
  return (route) =>
    ['/haccp/check', '/haccp/sign-off'].includes(route)
      ? `${route}?${new URLSearchParams({ date, task_id, due_at })}`
      : route.replace('[id]', ids[route.split('/')[1]]);
}
