import { chooseFile } from '../chooseFile';
import { type DeviceState, setDeviceState, useDeviceState } from '../deviceState';
import { setPageFile, usePageImageUrl } from '../samples/pageImages';

interface PageButtonProps {
  page: DeviceState['page'];
  label: string;
}

async function selectPage(page: DeviceState['page']): Promise<void> {
  if (page !== 'file') return setDeviceState({ page });
  const file = await chooseFile('image/*');
  if (file) await setPageFile(file);
}

function PageButton({ page, label }: PageButtonProps) {
  const isSelected = useDeviceState().page === page;
  const imageUrl = usePageImageUrl(page);
  const hasImage = page !== 'file' || isSelected;
  return (
    <button aria-pressed={isSelected} onClick={() => selectPage(page)}>
      <span className="thumbnail" aria-hidden>
        {hasImage ? imageUrl && <img src={imageUrl} alt="" /> : '+'}
      </span>
      {label}
    </button>
  );
}

export function PageChooser() {
  return (
    <section>
      <h2>In front of the camera</h2>
      <div className="pages">
        <PageButton page="walden-90" label="Walden page&nbsp;90" />
        <PageButton page="walden-91" label="Walden page&nbsp;91" />
        <PageButton page="two-columns" label="Gibbon 2&nbsp;columns" />
        <PageButton page="blank-wall" label="Blank wall" />
        <PageButton page="file" label="Image file…" />
      </div>
    </section>
  );
}
