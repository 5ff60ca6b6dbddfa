import { toast } from '@/components/ui/toast';
import { useAdoptPrice, useVoidPrice } from '@/hooks/usePrices';

/** For a button that makes a quoted price the one in use, says `message`, and offers to undo. */
export function useSwitchSupplier(
  ingredientId: string,
  priceId: string,
  message: string,
): { busy: boolean; onPress(): void } {
  const adopt = useAdoptPrice();
  const voidPrice = useVoidPrice();
  const apply = async (): Promise<void> => {
    const copy = await adopt.mutateAsync({ params: { id: ingredientId, price_id: priceId } });
    toast.done(message, () =>
      voidPrice.mutateAsync({ params: { id: ingredientId, price_id: copy.id } }),
    );
  };
  return { busy: adopt.isPending, onPress: () => apply().catch(toast.failed) };
}
