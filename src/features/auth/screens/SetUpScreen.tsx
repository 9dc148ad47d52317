import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {COUNTRIES, countryAt, type Country} from '@core/countries';
import {field, recordRules} from '@core/records';
import {amountInput, orBlank} from '@/lib/inputs';
import {FormatProvider} from '@/lib/useFormat';
import {NewPinFields, newPinInputs} from '@/parts/NewPinFields';
import {countryOptions, groupingOptions} from '@/parts/shopChoices';
import {useAccount, useAttempt, useShop} from '@/session/hooks';
import {
  BrandMark,
  Button,
  FormAmount,
  FormPicker,
  FormText,
  GlowPage,
  Inline,
  Pair,
  PickerBox,
  Stack,
  StepBar,
  Text,
} from '@/ui';
import {setUpShop, type SetUp} from '../actions';

const {currency, grouping, country} = recordRules.business.schema.shape;
const inputs = newPinInputs.safeExtend({
  shopName: field.requiredText(),
  country: country.unwrap(),
  currency: currency.unwrap(),
  grouping: grouping.unwrap(),
  openingCash: orBlank(amountInput(field.money)).transform(amount => amount ?? 0),
  ownerName: field.requiredText(),
});

export function SetUpScreen({onDone}: {onDone(): void}) {
  const {t} = useTranslation();
  const shop = useShop();
  const account = useAccount();
  const [step, setStep] = useState(0);
  const guess = countryAt(shop.services.clock.timeZone());
  const form = useForm({
    resolver: zodResolver(inputs),
    mode: 'onChange',
    defaultValues: {
      shopName: '',
      country: guess,
      currency: COUNTRIES[guess].currency,
      grouping: COUNTRIES[guess].grouping,
      openingCash: '',
      ownerName: '',
      pin: '',
      pinAgain: '',
    },
  });
  const {control} = form;
  const [place, sign, digits] = useWatch({control, name: ['country', 'currency', 'grouping']});
  const save = useAttempt((actionId, input: SetUp) => setUpShop(shop, actionId, input), {form, onDone});
  const signOut = useAttempt<void, void>(() => account.signOut());
  const finish = form.handleSubmit(save.run);
  const next = async () =>
    (await form.trigger(['shopName', 'currency', 'openingCash'], {shouldFocus: true})) && setStep(1);

  function moveTo(code: Country) {
    form.setValue('country', code);
    form.setValue('currency', COUNTRIES[code].currency);
    form.setValue('grouping', COUNTRIES[code].grouping);
  }

  return (
    <GlowPage>
      <BrandMark />
      <Text role="heading" variant="headline">
        {t('auth.setUp.title')}
      </Text>
      <StepBar steps={[t('auth.setUp.shop'), t('auth.setUp.owner')]} current={step} />
      {step === 0 ? (
        <FormatProvider currency={sign} grouping={digits}>
          <Stack>
            <FormText
              control={control}
              name="shopName"
              label={t('auth.setUp.shopName')}
              autoCapitalize="words"
              autoFocus
            />
            <PickerBox
              label={t('auth.setUp.country')}
              options={countryOptions(t)}
              value={place as Country}
              onChange={moveTo}
            />
            <Pair>
              <FormText control={control} name="currency" label={t('auth.setUp.currency')} />
              <FormPicker
                control={control}
                name="grouping"
                label={t('auth.setUp.grouping')}
                options={groupingOptions}
              />
            </Pair>
            <FormAmount
              control={control}
              name="openingCash"
              label={t('auth.setUp.openingCash')}
              hint={t('auth.setUp.openingCashHint')}
              onSubmitEditing={next}
            />
          </Stack>
          <Inline justify="space-between">
            <Button variant="plain" label={t('auth.signOut')} busy={signOut.busy} onPress={() => signOut.run()} />
            <Button label={t('common.next')} onPress={next} />
          </Inline>
        </FormatProvider>
      ) : (
        <>
          <Stack>
            <FormText
              control={control}
              name="ownerName"
              label={t('auth.setUp.ownerName')}
              autoCapitalize="words"
              autoFocus
            />
            <NewPinFields control={control} onSubmit={finish} />
          </Stack>
          <Inline justify="space-between">
            <Button variant="plain" label={t('common.back')} onPress={() => setStep(0)} />
            <Button label={t('auth.setUp.finish')} busy={save.busy} onPress={finish} />
          </Inline>
        </>
      )}
    </GlowPage>
  );
}
