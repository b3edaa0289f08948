CREATE TABLE public.alembic_version (
    version_num character varying(32) NOT NULL
);
CREATE TABLE public.answers (
    id uuid NOT NULL,
    question_id uuid NOT NULL,
    body text NOT NULL,
    ai_assisted boolean NOT NULL,
    related_sections jsonb NOT NULL,
    created_at timestamp with time zone NOT NULL,
    reviewed_by uuid,
    published_at timestamp with time zone
);
CREATE TABLE public.chapter_images (
    id text NOT NULL,
    media_type text NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    byte_count integer NOT NULL,
    data bytea NOT NULL
);
CREATE TABLE public.chapters (
    title_my text NOT NULL,
    title_en text NOT NULL,
    icon character varying(32) NOT NULL,
    body_my text NOT NULL,
    id text NOT NULL,
    "order" integer NOT NULL,
    version integer NOT NULL,
    edited_at timestamp with time zone,
    archived_at timestamp with time zone
);
CREATE TABLE public.guide_pages (
    title_my text NOT NULL,
    body_my text NOT NULL,
    title_en text NOT NULL,
    body_en text NOT NULL,
    id text NOT NULL,
    "order" integer NOT NULL,
    version integer NOT NULL,
    edited_at timestamp with time zone,
    archived_at timestamp with time zone
);
CREATE TABLE public.ingredients (
    name_my text NOT NULL,
    name_en text NOT NULL,
    aliases text[] NOT NULL,
    category character varying(32) NOT NULL,
    role character varying(32),
    water_pct double precision NOT NULL,
    grover_e double precision NOT NULL,
    ph double precision,
    source text NOT NULL,
    ph_source text,
    note text,
    id text NOT NULL,
    "order" integer NOT NULL,
    version integer NOT NULL,
    edited_at timestamp with time zone,
    archived_at timestamp with time zone
);
CREATE TABLE public.preservatives (
    name_my text NOT NULL,
    name_en text NOT NULL,
    ins_number text NOT NULL,
    "group" character varying(32) NOT NULL,
    acid_factor double precision NOT NULL,
    id text NOT NULL,
    "order" integer NOT NULL,
    version integer NOT NULL,
    edited_at timestamp with time zone,
    archived_at timestamp with time zone
);
CREATE TABLE public.question_photos (
    question_id uuid NOT NULL,
    jpeg_data bytea NOT NULL
);
CREATE TABLE public.questions (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    topic character varying(32) NOT NULL,
    text text NOT NULL,
    status character varying(32) NOT NULL,
    created_at timestamp with time zone NOT NULL,
    version integer NOT NULL,
    draft_attempt_count integer NOT NULL,
    next_draft_at timestamp with time zone NOT NULL,
    last_digest_at timestamp with time zone,
    decided_at timestamp with time zone,
    rejection_reason text
);
CREATE TABLE public.shelf_life_rules (
    product_type character varying(32) NOT NULL,
    storage_type character varying(32) NOT NULL,
    base_days integer NOT NULL,
    aw_factor_table jsonb NOT NULL,
    ph_factor double precision NOT NULL,
    preservative_factor double precision NOT NULL,
    id text NOT NULL,
    "order" integer NOT NULL,
    version integer NOT NULL,
    edited_at timestamp with time zone,
    archived_at timestamp with time zone
);
CREATE TABLE public.sign_in_codes (
    id uuid NOT NULL,
    phone text NOT NULL,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sign_in_quotas (
    phone text NOT NULL,
    local_date date NOT NULL,
    sent_code_count integer NOT NULL,
    wrong_attempt_count integer NOT NULL,
    resend_at timestamp with time zone NOT NULL
);
CREATE TABLE public.standard_entries (
    standard text NOT NULL,
    source_version text NOT NULL,
    source text NOT NULL,
    additive text NOT NULL,
    ins_numbers text[] NOT NULL,
    functional_class text,
    food_category_code text NOT NULL,
    food_category text NOT NULL,
    food_category_my text NOT NULL,
    status character varying(32) NOT NULL,
    max_use_g_per_kg double precision,
    basis text,
    basis_my text,
    note text,
    note_my text,
    id text NOT NULL,
    "order" integer NOT NULL,
    version integer NOT NULL,
    edited_at timestamp with time zone,
    archived_at timestamp with time zone
);
CREATE TABLE public.suppliers (
    name text NOT NULL,
    city text NOT NULL,
    address text,
    categories character varying(32)[] NOT NULL,
    products text NOT NULL,
    contact text NOT NULL,
    id text NOT NULL,
    "order" integer NOT NULL,
    version integer NOT NULL,
    edited_at timestamp with time zone,
    archived_at timestamp with time zone
);
CREATE TABLE public.sync_counters (
    user_id uuid NOT NULL,
    version bigint NOT NULL
);
CREATE TABLE public.sync_epochs (
    id text NOT NULL
);
CREATE TABLE public.sync_records (
    user_id uuid NOT NULL,
    kind character varying(32) NOT NULL,
    key text NOT NULL,
    version bigint NOT NULL,
    revisions jsonb NOT NULL,
    replaced_ids jsonb NOT NULL,
    is_deleted boolean NOT NULL,
    byte_count integer NOT NULL
);
CREATE TABLE public.user_sessions (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    last_used_token_id uuid NOT NULL,
    last_used_at timestamp with time zone NOT NULL
);
CREATE TABLE public.users (
    id uuid NOT NULL,
    phone text,
    display_name text,
    role character varying(32) NOT NULL,
    language character varying(32) NOT NULL,
    disclaimer_accepted_at timestamp with time zone,
    created_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone,
    purged_at timestamp with time zone
);
INSERT INTO public.alembic_version VALUES ('0004');
INSERT INTO public.answers VALUES ('82bcf595-8e38-48d1-8c90-d7cf13af799d', '2270d8c7-8315-4b8d-92af-4a6fd7eaed1b', 'The oven door was opened too early.', true, '[{"title": "Cake", "chapter_id": "f48b3b96e0a04368b219ad883ba9e3df", "section_id": "cake"}]', '2026-03-02 03:00:00+00', '2d4b79b9-dcdd-408a-9a12-79a147645c63', '2026-03-02 03:00:00+00');
INSERT INTO public.answers VALUES ('73b70416-b8cb-44c8-b09a-72114fb87351', '5c4c730c-6be8-48bb-89fd-9160af7048e0', 'The oven door was opened too early.', true, '[{"title": "Cake", "chapter_id": "f48b3b96e0a04368b219ad883ba9e3df", "section_id": "cake"}]', '2026-03-02 03:00:00+00', NULL, NULL);
INSERT INTO public.chapter_images VALUES ('52686a5218803695efa8c09e4229eecd', 'image/jpeg', 2, 2, 288, '\xffd8ffe000104a46494600010100000100010000ffdb0043000604040504040605050506060607090e0909080809120d0d0a0e1512161615121414171a211c17181f1914141d271d1f2223252525161c292c28242b21242524ffdb00430106060609080911090911241814182424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424ffc00011080002000203012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000708ffc40014110100000000000000000000000000000000ffda000c03010002110311003f00bc013e135fffd9');
INSERT INTO public.chapters VALUES ('ဂျုံ', 'Flour', 'wheat', '## Cake {#cake}

Butter cake sink ကိတ်မုန့်။

![ပုံ](/images/52686a5218803695efa8c09e4229eecd)', 'f48b3b96e0a04368b219ad883ba9e3df', 1, 1, '2026-03-02 03:00:00+00', NULL);
INSERT INTO public.guide_pages VALUES ('စတင်ရန်', 'စာ', 'Start', 'Text', '9bc43698fbc9486197eea21e19b676f9', 1, 1, '2026-03-02 03:00:00+00', NULL);
INSERT INTO public.ingredients VALUES ('ဖရုံသီး', 'Pumpkin', '{squash}', 'other', NULL, 91.6, 0.5, NULL, 'Pack label', NULL, NULL, 'd3cb424a577244bcbb28ec1b5034e4e1', 1, 1, '2026-03-02 03:00:00+00', NULL);
INSERT INTO public.ingredients VALUES ('ဖရုံသီး', 'Squash', '{squash}', 'other', NULL, 91.6, 0.5, NULL, 'Pack label', NULL, NULL, '3f65ef51629e45eb83c29c6ba5dc914c', 2, 1, '2026-03-02 03:00:00+00', '2026-03-02 03:00:00+00');
INSERT INTO public.preservatives VALUES ('ပိုတက်ဆီယမ် ဆောဘိတ်', 'Potassium sorbate', '202', 'sorbate', 0.746, 'potassium_sorbate', 1, 1, NULL, NULL);
INSERT INTO public.question_photos VALUES ('2270d8c7-8315-4b8d-92af-4a6fd7eaed1b', '\xffd8ffe000104a46494600010100000100010000ffdb0043000604040504040605050506060607090e0909080809120d0d0a0e1512161615121414171a211c17181f1914141d271d1f2223252525161c292c28242b21242524ffdb00430106060609080911090911241814182424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424ffc00011080002000203012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000708ffc40014110100000000000000000000000000000000ffda000c03010002110311003f00bc013e135fffd9');
INSERT INTO public.questions VALUES ('2270d8c7-8315-4b8d-92af-4a6fd7eaed1b', 'bb96c776-824b-4008-96eb-2b2a3b9ac158', 'production_problems', 'Why did my butter cake sink in the middle?', 'answered', '2026-03-02 03:00:00+00', 3, 1, '2026-03-02 03:10:00+00', NULL, '2026-03-02 03:00:00+00', NULL);
INSERT INTO public.questions VALUES ('5c4c730c-6be8-48bb-89fd-9160af7048e0', 'bb96c776-824b-4008-96eb-2b2a3b9ac158', 'production_problems', 'Why did my butter cake sink in the middle?', 'in_review', '2026-03-02 03:00:00+00', 2, 1, '2026-03-02 03:10:00+00', NULL, NULL, NULL);
INSERT INTO public.questions VALUES ('d90a9f19-56f4-4c0c-ad07-366efe6460f3', 'bb96c776-824b-4008-96eb-2b2a3b9ac158', 'production_problems', 'Why did my butter cake sink in the middle?', 'rejected', '2026-03-02 03:00:00+00', 2, 0, '2026-03-02 03:00:00+00', NULL, '2026-03-02 03:00:00+00', 'Not about baking.');
INSERT INTO public.questions VALUES ('1a2a8397-f0d0-4fb4-9627-75906ae6618b', 'bb96c776-824b-4008-96eb-2b2a3b9ac158', 'production_problems', 'Why did my butter cake sink in the middle?', 'submitted', '2026-03-02 03:00:00+00', 1, 0, '2026-03-02 03:00:00+00', NULL, NULL, NULL);
INSERT INTO public.shelf_life_rules VALUES ('cookie', 'ambient', 14, '[{"factor": 1.0, "max_aw": 0.87}, {"factor": 0.5, "max_aw": 1.0}]', 1, 1, '7df75b3f44894420ab623143a03ba132', 1, 1, '2026-03-02 03:00:00+00', NULL);
INSERT INTO public.sign_in_codes VALUES ('2041c2cc-fc4d-4847-88dc-d3548e91d639', '+959790000004', '21dc8d097dae68f551918c975a2a04f4eacc628137452ef508bab5b09db4e55b', 0, '2026-03-02 03:05:00+00');
INSERT INTO public.sign_in_quotas VALUES ('+959790000001', '2026-03-02', 1, 0, '2026-03-02 03:00:00+00');
INSERT INTO public.sign_in_quotas VALUES ('+959790000002', '2026-03-02', 1, 0, '2026-03-02 03:00:00+00');
INSERT INTO public.sign_in_quotas VALUES ('+959790000003', '2026-03-02', 1, 0, '2026-03-02 03:00:00+00');
INSERT INTO public.sign_in_quotas VALUES ('+959790000004', '2026-03-02', 1, 0, '2026-03-02 03:01:00+00');
INSERT INTO public.standard_entries VALUES ('GB 2760', '2024', 'Table A.1', 'Nisin', '{234}', 'preservative', '07.01', 'Bread', 'ပေါင်မုန့်', 'limit', 0.3, NULL, NULL, NULL, NULL, '7ad46a7db02e4a1ea42b6297e45f6862', 1, 1, '2026-03-02 03:00:00+00', NULL);
INSERT INTO public.suppliers VALUES ('Example Flour', 'Yangon', NULL, '{flour,additives}', 'Bread flour', '+959790000000', '7cd1bea19ed84b18af8745190cba4f59', 1, 1, '2026-03-02 03:00:00+00', NULL);
INSERT INTO public.sync_counters VALUES ('bb96c776-824b-4008-96eb-2b2a3b9ac158', 7);
INSERT INTO public.sync_epochs VALUES ('ac82fc51c778');
INSERT INTO public.sync_records VALUES ('bb96c776-824b-4008-96eb-2b2a3b9ac158', 'recipe', 'complete', 1, '[{"id": "0d55ae2a-1d55-4de4-9fc4-15eb0414dd98", "content": {"name": "နို့ပေါင်မုန့်", "lines": [{"id": "line-1", "isFlour": true, "weightG": 1000.0, "priceKey": "ref:salt", "ingredientRefId": "d3cb424a577244bcbb28ec1b5034e4e1"}, {"id": "line-2", "ph": 5.0, "groverE": 1.0, "isFlour": false, "weightG": 12.5, "waterPct": 25.0, "customName": "Syrup"}], "method": "Mix.\nBake.", "packaging": "bagged", "yieldCount": 10, "productType": "bread_dough", "storageType": "ambient", "storageTempC": 30.0, "bakingLossPct": 12.0, "preservativeId": "potassium_sorbate", "preservativePpm": 900.0, "otherCostsPerBatchMmk": 1000.0, "sellingPricePerPieceMmk": 800.0, "packagingCostPerPieceMmk": 50.0}, "updatedAt": "2026-01-01T08:00:00.000Z"}]', '[]', false, 754);
INSERT INTO public.sync_records VALUES ('bb96c776-824b-4008-96eb-2b2a3b9ac158', 'recipe', 'conflict', 4, '[{"id": "61bb8a19-ce9a-4a84-9b0c-8c9d825fc246", "content": {"name": "Second phone", "lines": [{"id": "line-1", "isFlour": true, "weightG": 1000.0, "customName": "Flour"}], "yieldCount": 10, "productType": "bread_dough"}, "updatedAt": "2026-01-01T09:00:00.000Z"}, {"id": "932fc0fe-c017-4423-bf1b-493b311c9612", "content": {"name": "First phone", "lines": [{"id": "line-1", "isFlour": true, "weightG": 1000.0, "customName": "Flour"}], "yieldCount": 10, "productType": "bread_dough"}, "updatedAt": "2026-01-01T08:00:00.000Z"}]', '["64085c99-bd7a-4787-883f-f11f6b62f640"]', false, 523);
INSERT INTO public.sync_records VALUES ('bb96c776-824b-4008-96eb-2b2a3b9ac158', 'recipe', 'deleted', 6, '[{"id": "4d930888-820a-461e-8386-8ca632b787be", "content": null, "updatedAt": "2026-01-01T08:00:00.000Z"}]', '["77e7b071-45dc-4dcd-99f5-c0564ab7438a"]', true, 106);
INSERT INTO public.sync_records VALUES ('bb96c776-824b-4008-96eb-2b2a3b9ac158', 'price', 'ref:salt', 7, '[{"id": "2004fb63-40aa-41d1-84a7-60c7c732d6d9", "content": {"packG": 1000.0, "packUnit": "kg", "packAmount": 1.0, "packPriceMmk": 900.0, "ingredientKey": "ref:salt"}, "updatedAt": "2026-01-01T08:00:00.000Z"}]', '[]', false, 208);
INSERT INTO public.user_sessions VALUES ('e3a8e58a-9809-42fc-b94f-1477d6bfc012', 'bb96c776-824b-4008-96eb-2b2a3b9ac158', '626f7af9-5db3-4740-9808-efd4dcb95a42', '2026-03-02 03:00:00+00');
INSERT INTO public.user_sessions VALUES ('eee501b5-b68a-4019-8577-a45718318320', '2d4b79b9-dcdd-408a-9a12-79a147645c63', 'cb796d39-e75d-4a73-ac96-4b1597f19625', '2026-03-02 03:00:00+00');
INSERT INTO public.users VALUES ('2d4b79b9-dcdd-408a-9a12-79a147645c63', '+959790000002', NULL, 'editor', 'my', NULL, '2026-03-02 03:00:00+00', NULL, NULL);
INSERT INTO public.users VALUES ('bb96c776-824b-4008-96eb-2b2a3b9ac158', '+959790000001', 'မုန့်ဆရာ', 'user', 'my', '2026-03-02 03:00:00+00', '2026-03-02 03:00:00+00', NULL, NULL);
INSERT INTO public.users VALUES ('30b0f951-4e6b-4b44-b797-78ec9883dc7d', NULL, NULL, 'user', 'my', NULL, '2026-03-02 03:00:00+00', '2026-03-02 03:00:00+00', '2026-03-02 03:00:00+00');
ALTER TABLE ONLY public.alembic_version
    ADD CONSTRAINT alembic_version_pkc PRIMARY KEY (version_num);
ALTER TABLE ONLY public.answers
    ADD CONSTRAINT pk_answers PRIMARY KEY (id);
ALTER TABLE ONLY public.chapter_images
    ADD CONSTRAINT pk_chapter_images PRIMARY KEY (id);
ALTER TABLE ONLY public.chapters
    ADD CONSTRAINT pk_chapters PRIMARY KEY (id);
ALTER TABLE ONLY public.guide_pages
    ADD CONSTRAINT pk_guide_pages PRIMARY KEY (id);
ALTER TABLE ONLY public.ingredients
    ADD CONSTRAINT pk_ingredients PRIMARY KEY (id);
ALTER TABLE ONLY public.preservatives
    ADD CONSTRAINT pk_preservatives PRIMARY KEY (id);
ALTER TABLE ONLY public.question_photos
    ADD CONSTRAINT pk_question_photos PRIMARY KEY (question_id);
ALTER TABLE ONLY public.questions
    ADD CONSTRAINT pk_questions PRIMARY KEY (id);
ALTER TABLE ONLY public.shelf_life_rules
    ADD CONSTRAINT pk_shelf_life_rules PRIMARY KEY (id);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT pk_sign_in_codes PRIMARY KEY (id);
ALTER TABLE ONLY public.sign_in_quotas
    ADD CONSTRAINT pk_sign_in_quotas PRIMARY KEY (phone);
ALTER TABLE ONLY public.standard_entries
    ADD CONSTRAINT pk_standard_entries PRIMARY KEY (id);
ALTER TABLE ONLY public.suppliers
    ADD CONSTRAINT pk_suppliers PRIMARY KEY (id);
ALTER TABLE ONLY public.sync_counters
    ADD CONSTRAINT pk_sync_counters PRIMARY KEY (user_id);
ALTER TABLE ONLY public.sync_epochs
    ADD CONSTRAINT pk_sync_epochs PRIMARY KEY (id);
ALTER TABLE ONLY public.sync_records
    ADD CONSTRAINT pk_sync_records PRIMARY KEY (user_id, kind, key);
ALTER TABLE ONLY public.user_sessions
    ADD CONSTRAINT pk_user_sessions PRIMARY KEY (id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT pk_users PRIMARY KEY (id);
ALTER TABLE ONLY public.answers
    ADD CONSTRAINT uq_answers_question_id UNIQUE (question_id);
ALTER TABLE ONLY public.sync_records
    ADD CONSTRAINT uq_sync_records_user_id_version UNIQUE (user_id, version);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT uq_users_phone UNIQUE (phone);
CREATE INDEX ix_answers_reviewed_by ON public.answers USING btree (reviewed_by);
CREATE INDEX ix_questions_owner_id_created_at ON public.questions USING btree (owner_id, created_at);
CREATE INDEX ix_questions_status_created_at ON public.questions USING btree (status, created_at);
CREATE UNIQUE INDEX ix_shelf_life_rules_product_type_storage_type ON public.shelf_life_rules USING btree (product_type, storage_type) WHERE (archived_at IS NULL);
CREATE INDEX ix_sign_in_codes_phone ON public.sign_in_codes USING btree (phone);
CREATE INDEX ix_user_sessions_last_used_at ON public.user_sessions USING btree (last_used_at);
CREATE INDEX ix_user_sessions_user_id ON public.user_sessions USING btree (user_id);
ALTER TABLE ONLY public.answers
    ADD CONSTRAINT fk_answers_question_id FOREIGN KEY (question_id) REFERENCES public.questions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.answers
    ADD CONSTRAINT fk_answers_reviewed_by FOREIGN KEY (reviewed_by) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.question_photos
    ADD CONSTRAINT fk_question_photos_question_id FOREIGN KEY (question_id) REFERENCES public.questions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.questions
    ADD CONSTRAINT fk_questions_owner_id FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sync_counters
    ADD CONSTRAINT fk_sync_counters_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sync_records
    ADD CONSTRAINT fk_sync_records_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.user_sessions
    ADD CONSTRAINT fk_user_sessions_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
