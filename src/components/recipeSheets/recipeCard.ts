import type { Ingredient } from '@brunoise/core/contract/ingredients';
import type { Recipe, RecipeLine, RecipeStep } from '@brunoise/core/contract/recipes';
import type { Book } from '@brunoise/core/costing/book';
import { costPerBase, earningsOf } from '@brunoise/core/costing/earnings';
import { isZero } from '@brunoise/core/numbers/exact';
import { costWords, marginWords, outputWords, timerWords } from '@/components/recipes/wording';
import type { Formats } from '@/hooks/useFormat';
import { i18n } from '@/locales/i18n';
import { html, type Markup } from '@/printing/html';
import { fact, printablePage } from '@/printing/page';

interface CardContents {
  recipe: Recipe;
  book: Book<Ingredient, Recipe>;
  format: Formats;
  withCosts: boolean;
  footer: string;
}

function costFacts({ recipe, book, format }: CardContents): Markup {
  const { t } = i18n;
  const cost = book.costOf(recipe.id);
  const { costPerPortion, margin, complete } = earningsOf(recipe, cost);
  const perBase = recipe.type === 'sub' ? costPerBase(recipe, cost.total) : null;
  const rate = `${format.number(recipe.vat_pct)}%`;
  const target = `${format.number(recipe.target_margin_pct)}%`;
  const facts = [
    fact(t('recipeSheets.card.batchCost'), costWords(format.money(cost.total), complete)),
    fact(t('recipeSheets.card.costPerPortion'), costWords(format.money(costPerPortion), complete)),
    perBase &&
      fact(
        t('recipeSheets.card.unitCost'),
        costWords(format.unitPrice(perBase.cost, perBase.base), complete),
      ),
    margin && [
      fact(t('recipeSheets.card.priceExVat'), format.money(margin.priceExVat)),
      Number(recipe.vat_pct) > 0 &&
        fact(t('recipeSheets.card.priceIncVat', { rate }), format.money(margin.priceIncVat)),
      fact(
        t('recipeSheets.card.foodCost'),
        costWords(format.percent(margin.foodCostPct), complete),
      ),
      fact(
        t(`recipeSheets.card.${margin.belowTarget ? 'belowTarget' : 'margin'}`, { target }),
        complete || margin.belowTarget
          ? marginWords(format.percent(margin.pct), complete)
          : t('recipes.incomplete'),
        margin.belowTarget ? 'bad' : '',
      ),
    ],
  ];
  return html`<dl class="facts thirds">${facts}</dl>`;
}

function lineRow(line: RecipeLine, { book, format, withCosts }: CardContents): Markup {
  const item =
    book.ingredients.get(line.ingredient_id ?? '') ?? book.recipes.get(line.sub_recipe_id ?? '');
  const remark = [line.note, line.as_bought && i18n.t('recipeSheets.card.asBought')]
    .filter(Boolean)
    .join(', ');
  const { cost, gap } = book.costLine(line);
  const costText =
    gap && isZero(cost) ? i18n.t('recipeSheets.card.unknown') : costWords(format.money(cost), !gap);
  return html`<tr>
    <td>${item?.name} <span class="muted">${remark}</span></td>
    <td class="figure">${format.quantity(line.qty, line.unit)}</td>
    ${withCosts && html`<td class="figure ${gap && 'pending'}">${costText}</td>`}
  </tr>`;
}

function stepItem({ text, timer_s }: RecipeStep): Markup {
  return html`<li>${text} <strong>${timer_s && timerWords(timer_s)}</strong></li>`;
}

/** A page to print. Without costs it holds no money at all, so that it can hang where cooks work. */
export function recipeCard(card: CardContents): string {
  const { recipe, format, withCosts, footer } = card;
  const { t } = i18n;
  const lines = html`<table>
    <thead>
      <tr>
        <th>${t('recipeSheets.card.item')}</th>
        <th class="figure">${t('common.quantity')}</th>
        ${withCosts && html`<th class="figure">${t('recipeSheets.card.cost')}</th>`}
      </tr>
    </thead>
    <tbody>
      ${recipe.lines.map((line) => lineRow(line, card))}
    </tbody>
  </table>`;
  const method = html`<h2>${t('recipeSheets.card.steps')}</h2>
    <ol>
      ${recipe.steps.map(stepItem)}
    </ol>`;
  return printablePage({
    title: recipe.name,
    subtitle: t('recipeSheets.card.makes', { output: outputWords(recipe, format) }),
    footer,
    body: html`${[withCosts && costFacts(card), recipe.lines.length > 0 && lines, recipe.steps.length > 0 && method]}`,
  });
}
