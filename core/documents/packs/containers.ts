import { anyOf } from '../words';

/** A `case` holds other packs, a `vessel` never does, and a `wrapper` may. */
export type ContainerKind = 'case' | 'vessel' | 'wrapper';

const CONTAINERS: Record<ContainerKind, string> = {
  case: `case cs cse ca box bx carton ctn crt crate tray outer doos dozen ds colli collo krat kist
    omdoos karton krt kt kiste kasten steige colis caisse cagette plateau caja cj fardeau`,
  vessel: `bottle btl can tin jar tub bucket pail drum keg jug tube fles flessen fl blik blikken pot
    potten emmer vat beker flasche dose glas eimer becher kanister fass bouteille bte bidon bocal
    seau brique flacon fut botella lata bote tarro garrafa cubo brik`,
  wrapper: `bag sack pack pk pkt pkg packet punnet pouch block zak zakken pak pakken bak bakje beutel
    packung pck paket schale sac sachet boite barquette paquet poche lot bolsa saco paquete bandeja
    malla`,
};

const PLURAL = '(?:e?s|n)?';
const KINDS = Object.entries(CONTAINERS).map(
  ([kind, words]) => [kind as ContainerKind, new RegExp(`^(${anyOf(words)})${PLURAL}$`)] as const,
);

/** A pattern for any container, once folded. */
export const CONTAINER = `${anyOf(Object.values(CONTAINERS).join(' '))}${PLURAL}`;

export interface Container {
  /** The word in the singular. */
  name: string;
  kind: ContainerKind;
}

export function containerOf(word: string): Container | null {
  for (const [kind, pattern] of KINDS) {
    const name = pattern.exec(word)?.[1];
    if (name) return { name, kind };
  }
  return null;
}
