import { randomUUID } from 'node:crypto';

/** What a path's parameter names, by the segment before it. */
function records(kitchen) {
  return {
    passkeys: kitchen.passkey.id,
    sessions: kitchen.session.id,
    members: kitchen.manager.member.id,
    locations: kitchen.location.id,
    media: kitchen.waste.photo_key,
    ingredients: kitchen.idOf('Butter'),
    prices: kitchen.price.id,
    suppliers: kitchen.product.supplier_id,
    'supplier-products': kitchen.product.id,
    recipes: kitchen.idOf('Steak frites'),
    'price-alerts': kitchen.alert.id,
    imports: kitchen.priceList.id,
    lines: kitchen.priceList.lineId,
    'haccp-tasks': kitchen.check.task_id,
    'mise-items': kitchen.miseItem.id,
    waste: kitchen.waste.id,
  };
}

/** A value for each field that some call requires, by its name. */
function values({ idOf, location, product, priceList, alert, check, miseItem, waste, credential }) {
  const ingredient_id = idOf('Butter');
  const { date } = miseItem;
  const now = waste.logged_at;
  return {
    id: randomUUID(),
    name: 'Sample',
    revision: 1,
    qty: '100',
    unit: 'g',
    price: '1.50',
    location_id: location.id,
    date,
    from: date,
    to: date,
    challenge_id: randomUUID(),
    credential,
    token: 'device',
    platform: 'ios',
    timezone: 'UTC',
    email: 'sample@example.com',
    display_name: 'Sample',
    role: 'manager',
    location_ids: [location.id],
    ingredient_id,
    base_unit: 'g',
    supplier_id: product.supplier_id,
    description: 'Sample',
    pack_qty: '1',
    pack_unit: 'kg',
    type: 'dish',
    yield_qty: '1',
    yield_unit: 'portion',
    portions: 1,
    lines: [{ ingredient_id, qty: '50', unit: 'g' }],
    latest_id: alert.id,
    prices: [{ ingredient_id, change_pct: '10' }],
    file_key: priceList.key,
    file_keys: [priceList.key],
    decision: 'skip',
    roles: [null, 'description', null, 'price'],
    kind: 'check',
    frequency: 'daily',
    due_times: ['08:00'],
    task_id: check.task_id,
    due_at: check.due_at,
    signed_at: now,
    value_bool: true,
    label: 'Sample',
    ids: [miseItem.id],
    done_at: now,
    tick_ids: [randomUUID()],
    reason: 'spoiled',
    logged_at: now,
  };
}

/** Where a call needs another value than the usual one. */
const EXCEPTIONS = {
  createImport: { kind: 'pricelist' },
  copyMiseItems: { to: '2099-01-01' },
  importRecipes: { dry_run: true },
};

/** Valid input for any call of the contract, naming a busy kitchen's real records. */
export function sampleInput(kitchen, name, call) {
  const known = { ...values(kitchen), ...EXCEPTIONS[name] };
  const fill = (schema) =>
    schema && Object.fromEntries(Object.keys(schema.shape).map((field) => [field, known[field]]));
  const slots = [...call.path.matchAll(/([\w-]+)\/:(\w+)/g)];
  return {
    params: Object.fromEntries(slots.map(([, kind, slot]) => [slot, records(kitchen)[kind]])),
    query: fill(call.query),
    body:
      call.body === 'upload' ? { uri: 'data:text/csv,a%2Cb', name: 'sample.csv' } : fill(call.body),
  };
}
