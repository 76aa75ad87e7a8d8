import type { ReactElement } from "react";
import { failureMessage } from "../../api/failureMessage";
import type { PagedQuery } from "../../api/usePages";
import Button from "../buttons/Button";
import Notice from "../feedback/Notice";
import Stack from "../layout/Stack";

interface MoreRowsProps {
    query: PagedQuery<unknown>;
}

/** The foot of a list that comes in pages. */
export default function MoreRows({ query }: MoreRowsProps): ReactElement | null {
    const { hasNextPage, isFetchingNextPage, isFetchNextPageError, error, fetchNextPage } = query;

    if (!hasNextPage) return null;
    return (
        <Stack gap="s">
            {isFetchNextPageError && <Notice tone="loss">{failureMessage(error)}</Notice>}
            <Button
                kind="link"
                label="Show more"
                busy={isFetchingNextPage}
                onPress={() => void fetchNextPage()}
            />
        </Stack>
    );
}
