from montsaya.questions.drafter import DraftRequest

INTRODUCTION = "နမူနာ မူကြမ်း (sample draft): စာအုပ်ထဲမှ အနီးစပ်ဆုံး စာပိုဒ်။"


class SampleAnswerDrafter:
    """Quotes the first paragraph of the most relevant eBook section instead of running a model."""

    def draft_answer(self, request: DraftRequest) -> str:
        paragraphs = [section.text.split("\n\n")[0] for section in request.sections[:1]]
        return "\n\n".join([INTRODUCTION, *paragraphs]).replace("**", "")
