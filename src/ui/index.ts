// The kit. Screens are built from these parts and the theme, and from nothing else that draws.

export {KitProvider} from './KitProvider'; // Mounted once: language, theme, gestures, safe areas and toasts.
export type {Optional} from '@/lib/present'; // For lists written as `[always, allowed && sometimes]`.

export {Text} from './basics/Text'; // All text: `variant`, `color`, `weight`, `tabular`.
export {Icon, type IconName} from './basics/Icon'; // A Material Design icon.
export {Button, type ButtonProps} from './basics/Button'; // A pill with a label.
export {IconButton} from './basics/IconButton'; // An icon with a spoken label, and a count.
export {Shortcut} from './basics/Shortcut'; // A labelled tile; several share an `Inline`.
export {Pill} from './basics/Pill'; // A status: a dot and a word on a tint.
export {Tap} from './basics/Tap'; // Any other pressable, with pressed feedback.

export {Page, type PageProps} from './layout/Page'; // A screen: header, ⋯ menu, spaced children, floating action.
export {GlowPage} from './layout/GlowPage'; // A screen with no header, for sign-in and the lock.
export {Card, RowGroup, Rule} from './layout/Card'; // A padded card; a card of divided rows; a line.
export {Section} from './layout/Section'; // A small heading over its children.
export {CheckRow, Row, SwitchRow, type RowProps} from './layout/Row'; // The rows of a `RowGroup` or a list.
export {Inline, Pair, Stack} from './layout/Stack'; // Side by side; two equal halves; one below the other.
export {useHasRoom, useRoom} from './layout/room'; // How much fits, given the width and the text size.

export {BigFigure} from './figures/BigFigure'; // The main amount, sized to fit.
export {Breakdown, type Line} from './figures/Breakdown'; // Labels and values, with a bold total.
export {FigureTiles} from './figures/FigureTiles'; // A grid of figures.
export {HeadlineCard, HIDDEN_FIGURE} from './figures/HeadlineCard'; // The gradient card with the main figure.
export {Meter} from './figures/Meter'; // A progress bar.
export {Trail, TrailStop, type TrailEntry} from './figures/Trail'; // A timeline; one entry of it, for a `PagedList`.

export type {Option} from './choices/choice';
export {Chip, ChoiceBox, FilterChips} from './choices/Chip'; // One chip; a field of them; a strip with counts.
export {Segments, Tabs} from './choices/Tabs'; // A segmented choice; underlined tabs.
export {StepBar} from './choices/StepBar'; // The numbered steps of a long form.

export {DraftNotice, Notice} from './states/Notice'; // Information, a warning or a danger, in place.
export {Empty, LoadFailure, type EmptyProps} from './states/Empty'; // Nothing here yet; it failed, with Retry.
export {Loaded, LoadingBlocks} from './states/Loaded'; // Skeleton, failure, empty or content for a query; a skeleton alone.
export {IfSlow, SLOW_MS} from './states/IfSlow'; // Shows its children only once a wait can be felt.
export {BelowTheFold} from './states/BelowTheFold'; // Draws its children after what is in sight.
export {LoadedPage} from './states/LoadedPage'; // The same around a whole screen.
export {PagedList} from './states/PagedList'; // A virtual list with those states, in a `Page` with `scroll={false}`.

export {toast} from './overlays/toast'; // `.success` with a haptic tick, `.error`, `.info`.
export {Sheet, SheetPage} from './overlays/Sheet'; // In a screen; as the whole of a transparent route.
export {ActionMenu, type MenuItem} from './overlays/ActionMenu'; // A sheet of actions.
export {Confirmation} from './overlays/Confirmation'; // Asks a second time, and for a reason if need be.
export {Interruption} from './overlays/Interruption'; // A sheet that opens over whichever one is showing.
export {Covered} from './overlays/covered'; // Hides the sheets of screens that are behind the lock.

export {FormAmount, FormChoice, FormDay, FormDecimal, FormPicker, FormSwitch, FormText} from './inputs/formFields'; // By `control` and `name`.
export {BareBox, SearchBox, TextBox} from './inputs/TextBox'; // The same fields outside a form, by value.
export {AmountBox} from './inputs/AmountBox';
export {Calendar, DayBox} from './inputs/DayBox';
export {PickerBox} from './inputs/PickerBox';
export {FieldError, Labelled} from './inputs/Labelled'; // The error and the label, for a field of another kind.
export {CodeEntry} from './inputs/CodeEntry'; // Cells for a PIN or a code.

export {Avatar} from './pictures/Avatar'; // A face, or initials.
export {BrandMark} from './pictures/BrandMark'; // The ring and the app's name.
export {PhotoZoom} from './pictures/PhotoZoom'; // A photo on the whole screen, to pinch and drag.
export {QrCode} from './pictures/QrCode'; // Black on white in both modes.
