import type {Output} from '../browser/handset';

const TITLES: Record<Output['kind'], string> = {
  saved: 'Saved to Downloads',
  shared: 'Shared',
  printed: 'Printed',
  thermal: 'Bluetooth printer',
  sms: 'SMS',
  whatsApp: 'WhatsApp',
  call: 'Call',
  settings: 'Opened the phone’s settings',
  crash: 'Crash report',
};

export const OutputRow = ({output: {kind, to, text, file}}: {output: Output}) => (
  <article className="slip">
    <b>
      {TITLES[kind]}
      {to && ` to ${to}`}
    </b>
    {text}
    {file?.mimeType.startsWith('image/') && <img src={file.url} alt={file.name} />}
    {file && (
      <a href={file.url} target="_blank" download={file.mimeType === 'application/pdf' ? undefined : file.name}>
        {file.name}
      </a>
    )}
  </article>
);
